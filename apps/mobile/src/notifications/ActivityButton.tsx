import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { IconButton } from '@/components/atoms';
import { icons } from '@/theme';
import { ACTIVITY_ROUTE } from './places';
import { unseenQuery } from './queries';

export const ActivityButton = () => {
  const { data: count } = useQuery({ ...unseenQuery, select: ({ length }) => length });
  return (
    <IconButton
      icon={icons.bell}
      label="Activity"
      count={count}
      onPress={() => router.navigate(ACTIVITY_ROUTE)}
    />
  );
};
