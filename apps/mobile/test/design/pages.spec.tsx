import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Button, Input, Text } from '@/components/atoms';
import { Sheet, TabBar } from '@/components/molecules';
import { FormPage, ListBody, StackPage, TabPage } from '@/components/templates';
import { icons } from '@/theme';
import { render } from '../support/render';
import { nativeViews } from './nativeViews';

const INSET = 48;

const body = <Input aria-label="Name" />;
const save = <Button label="Save" onPress={jest.fn()} />;
const tabs = [{ key: 'inbox', label: 'Inbox', icon: icons.messageCircle, count: 3 }];

const paddedBy = (edge) =>
  nativeViews().filter((view) => StyleSheet.flatten(view.props.style)?.[edge] >= INSET).length;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [
    'a tab with its bar',
    () => (
      <>
        <TabPage title="Inbox">{body}</TabPage>
        <TabBar tabs={tabs} activeKey="inbox" />
      </>
    ),
  ],
  ['a page', () => <StackPage title="Boost">{body}</StackPage>],
  ['a page with a bottom bar', () => <StackPage footer={save}>{body}</StackPage>],
  ['a form', () => <FormPage footer={save}>{body}</FormPage>],
  [
    'a sheet',
    () => (
      <Sheet visible title="Reject" footer={save}>
        {body}
      </Sheet>
    ),
  ],
])('%s clears each system bar exactly once', (_name, Part) => {
  render(<Part />);
  expect([paddedBy('paddingTop'), paddedBy('paddingBottom')]).toEqual([1, 1]);
});

it('scrolls a form’s field above the keyboard, and lets the first tap through', () => {
  render(<FormPage footer={save}>{body}</FormPage>);
  const scroller = nativeViews().find((view) => view.props.bottomOffset > 0);
  expect(within(scroller).getByLabelText('Name')).toBeOnTheScreen();
  expect(scroller).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

describe('a list', () => {
  const error = new Error('No connection.');
  const renderList = (props) =>
    render(
      <ListBody
        keyExtractor={String}
        renderItem={({ item }) => <Text>{item}</Text>}
        empty={<Text>Nothing yet</Text>}
        onRefresh={jest.fn()}
        {...props}
      />,
    );

  it('shows a skeleton until its first answer', async () => {
    renderList({ items: undefined });
    await waitFor(() => expect(screen.getByLabelText('Loading')).toBeOnTheScreen());
    expect(screen.queryByText('Nothing yet')).toBeNull();
  });

  it('shows its empty state for an empty answer', async () => {
    renderList({ items: [] });
    await waitFor(() => expect(screen.getByText('Nothing yet')).toBeOnTheScreen());
  });

  it('offers Retry when it fails with nothing to show', async () => {
    const onRefresh = jest.fn();
    renderList({ items: undefined, error, onRefresh });
    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    expect(onRefresh).toHaveBeenCalledTimes(1);
  });

  it('keeps its rows when a refresh fails', async () => {
    renderList({ items: ['Fernlog'], error });
    await waitFor(() => expect(screen.getByText('Fernlog')).toBeOnTheScreen());
    expect(screen.queryByText(error.message)).toBeNull();
  });

  it('offers Retry for a further page that failed', async () => {
    const fetchNextPage = jest.fn();
    renderList({
      items: ['Fernlog'],
      paging: { hasNextPage: true, isFetchNextPageError: true, fetchNextPage },
    });
    const retry = await screen.findByRole('button', { name: 'Retry' });
    fetchNextPage.mockClear();
    fireEvent.press(retry);
    expect(fetchNextPage).toHaveBeenCalledTimes(1);
  });
});
