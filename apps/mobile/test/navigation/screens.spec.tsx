import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from '@/components/atoms';
import { StackPage } from '@/components/templates';
import { goBack, useLeaveGuard } from '@/navigation';
import { createDeveloper, findHeading, press, render, renderApp } from '../support';
import { strayStrings } from '../support/render';

const onDiscard = jest.fn();

const HalfFilledForm = () => {
  const { sheet, allowLeaving } = useLeaveGuard(true, onDiscard);
  const save = () => {
    allowLeaving();
    goBack();
  };
  return (
    <StackPage title="Form" onBack={goBack}>
      <Button label="Save" onPress={save} />
      {sheet}
    </StackPage>
  );
};

const open = async (url: string, Screen = HalfFilledForm) =>
  renderApp(url, { as: await createDeveloper(), routes: { '(signed-in)/screen': Screen } });

it('opens each of the five tabs', async () => {
  await open('/');

  for (const name of ['My Tests', 'Requests', 'Inbox', 'My Apps', 'Discover']) {
    await press(name, 'tab');
    await waitFor(() => expect(screen.getByRole('heading', { name })).toBeOnTheScreen());
  }
});

it('asks before a half-filled form is left', async () => {
  await open('/screen');

  await press('Back');
  await press('Keep editing');
  await findHeading('Form');
  expect(onDiscard).not.toHaveBeenCalled();

  await press('Back');
  await press('Discard');
  await findHeading('Discover');
  expect(onDiscard).toHaveBeenCalledTimes(1);
});

it('lets a saved form go without a question', async () => {
  await open('/screen');

  await press('Save');

  await waitFor(() => expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen());
});

it('offers a way on from an address that leads nowhere', async () => {
  await open('/no/such/place');

  await press('Go to Turnabout');

  await waitFor(() => expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen());
});

it('offers a way on from a screen that breaks', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  await open('/screen', () => {
    if (isBroken) throw new Error('broken');
    return <StackPage title="Mended" />;
  });
  await screen.findByText('Something went wrong');

  isBroken = false;
  await press('Try again');

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: /Mended|Discover/ })).toBeOnTheScreen(),
  );
  quiet.mockRestore();
});

it('notices a string that Android would not draw', () => {
  render(<View />).rerender(<View>{0}</View>);

  expect([...strayStrings]).toEqual(['0']);
  strayStrings.clear();
});
