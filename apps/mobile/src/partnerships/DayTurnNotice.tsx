import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, todayEndsAt } from '@turnabout/shared';
import { useEffect, useState } from 'react';
import { Callout } from '@/components/molecules';
import { icons } from '@/theme';
import { clockTime, useNow } from '@/time';

const STORAGE_KEY = 'day-turn-explained';

/** Says when days turn, until it is dismissed, wherever that is not at local midnight. */
export const DayTurnNotice = () => {
  const turnsAt = todayEndsAt(useNow(DAY_MS));
  const [isNews, setNews] = useState(false);
  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (seen) => setNews(seen === null),
      () => setNews(true),
    );
  }, []);
  if (!isNews || (turnsAt.getHours() === 0 && turnsAt.getMinutes() === 0)) return null;

  const dismiss = () => {
    setNews(false);
    // If this is lost, the notice only shows once more.
    AsyncStorage.setItem(STORAGE_KEY, 'yes').catch(() => undefined);
  };
  return (
    <Callout
      icon={icons.globe}
      title={`Days turn at ${clockTime(turnsAt)}`}
      action={{ label: 'Got it', onPress: dismiss }}
    >
      Partners everywhere share one day, so it doesn’t end at your midnight.
    </Callout>
  );
};
