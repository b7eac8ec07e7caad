import { act, renderRouter, screen } from 'expo-router/testing-library';
import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { Text } from '@/components/atoms';
import { useAndroidBack } from '@/components/templates';

const Chat = () => {
  const [selecting, setSelecting] = useState(true);
  useAndroidBack(selecting, () => setSelecting(false));
  return <Text>{selecting ? 'Selecting' : 'Reading'}</Text>;
};

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(() => {
  renderRouter({ _layout: () => <Stack />, index: () => null, chat: Chat, other: () => null });
  act(() => router.push('/chat'));
});

it('gives the first Back to the screen, and passes on the second', () => {
  pressBack();
  expect(screen.getByText('Reading')).toBeOnTheScreen();
  pressBack();
  expect(screen).toHavePathname('/');
});

it('leaves Back alone while another screen is on top', () => {
  act(() => router.push('/other'));
  pressBack();
  expect(screen).toHavePathname('/chat');
  expect(screen.getByText('Selecting')).toBeOnTheScreen();
});
