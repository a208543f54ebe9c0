import { act, render, screen } from '@testing-library/react-native';

import * as serverClock from '../../services/serverClock';
import { Countdown } from './Countdown';

const DEADLINE = '2027-01-11T03:15:00Z';

function advanceSeconds(seconds: number) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T03:00:00Z') }));

afterEach(() => jest.useRealTimers());

test('a countdown re-renders only itself', () => {
  const Parent = jest.fn(() => <Countdown deadline={DEADLINE} />);
  render(<Parent />);

  advanceSeconds(3);

  expect(screen.getByText('14:57')).toBeVisible();
  expect(Parent).toHaveBeenCalledTimes(1);
});

test('renders once per tick', () => {
  const renderTime = jest.fn(() => null);
  render(<Countdown deadline={DEADLINE}>{renderTime}</Countdown>);

  advanceSeconds(1);
  advanceSeconds(1);

  expect(renderTime.mock.calls).toEqual([
    ['15:00', 900],
    ['14:59', 899],
    ['14:58', 898],
  ]);
});

test('uses the server time when the device clock is 5 minutes slow', () => {
  jest.spyOn(serverClock, 'getServerTime').mockReturnValueOnce(Date.parse('2027-01-11T03:05:00Z'));

  render(<Countdown deadline={DEADLINE} />);

  expect(screen.getByText('10:00')).toBeVisible();
});

test('reports the expiry and calls onExpire once', () => {
  const onExpire = jest.fn();
  render(<Countdown deadline={DEADLINE} onExpire={onExpire} />);

  advanceSeconds(900);
  advanceSeconds(5);

  expect(screen.getByText('Time is up')).toBeVisible();
  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('restarts when an expired deadline is replaced', () => {
  render(<Countdown deadline="2027-01-11T02:00:00Z" />);

  screen.rerender(<Countdown deadline={DEADLINE} />);

  expect(screen.getByText('15:00')).toBeVisible();
});
