import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Card, Name } from '@/components/atoms';
import { ControlledField, DayGrid, DayStrip } from '@/components/molecules';

it('ignores presses on a button until its promise has settled', async () => {
  const onPress = jest.fn().mockResolvedValue();
  render(<Button label="Accept" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button', { busy: true }));
  expect(onPress).toHaveBeenCalledTimes(1);

  fireEvent.press(await screen.findByRole('button', { busy: false }));
  await screen.findByRole('button', { busy: false });
  expect(onPress).toHaveBeenCalledTimes(2);
});

describe('a name in a card', () => {
  const card = (name, onPress = jest.fn()) => (
    <Card onPress={onPress}>
      <Name>{name}</Name>
    </Card>
  );

  it('unfolds on a long-press, and leaves a tap to the card', () => {
    const onPress = jest.fn();
    render(card('Maximiliana', onPress));
    fireEvent(screen.getByText('Maximiliana'), 'longPress');
    expect(screen.getByText('Maximiliana').props.numberOfLines).toBeUndefined();
    expect(onPress).not.toHaveBeenCalled();

    fireEvent.press(screen.getByText('Maximiliana'));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is folded again when its row is recycled', () => {
    render(card('Maximiliana'));
    fireEvent(screen.getByText('Maximiliana'), 'longPress');
    screen.rerender(card('Imani'));
    expect(screen.getByText('Imani')).toHaveProp('numberOfLines', 1);
  });
});

it('counts a field’s text as the server does, and shows the schema’s error beside it', async () => {
  const resolver = zodResolver(z.object({ note: z.string().max(2, 'Too long.') }));
  const Form = () => {
    const { control } = useForm({ resolver, mode: 'onChange' });
    return <ControlledField control={control} name="note" label="Note" limit={2} />;
  };
  render(<Form />);
  fireEvent.changeText(screen.getByLabelText('Note'), ' 🎉e\u0301a ');
  await waitFor(() => expect(screen.getByText('Too long.')).toBeOnTheScreen());
  expect(screen.getByText('3/2')).toBeOnTheScreen();
});

describe('the days of a swap', () => {
  const days = ['approved', 'missed', 'rejected', 'today'].map((state, index) => ({
    dayNumber: index + 1,
    state,
  }));

  it('say their state, and open only where there is evidence', () => {
    const onOpenDay = jest.fn();
    render(<DayGrid label="Your days" days={days} onOpenDay={onOpenDay} />);
    expect(screen.getAllByRole('button')).toHaveLength(2);
    expect(screen.getByLabelText('Day 2, missed')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Day 3, rejected' }));
    expect(onOpenDay).toHaveBeenCalledWith(3);
  });

  it('are summed up in words on a strip', () => {
    render(<DayStrip label="You" days={days} />);
    expect(screen.getByLabelText('You: 1 approved, 1 rejected, 1 missed')).toBeOnTheScreen();
  });
});
