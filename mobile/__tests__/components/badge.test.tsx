import { render, screen } from '@testing-library/react-native';
import { Badge } from '@/components/ui/Badge';
import { ItemKeyContext } from '@/components/ui/ChangePulse';

jest.useFakeTimers();

function ListItem({ itemKey = 'first', label = 'Day 3', tone = 'neutral' }) {
  return (
    <ItemKeyContext value={itemKey}>
      <Badge label={label} tone={tone} />
    </ItemKeyContext>
  );
}

function countPulsesAfterUpdate(props) {
  render(<ListItem />);
  screen.rerender(<ListItem {...props} />);
  return screen.queryAllByTestId('change-pulse').length;
}

it('pulses when its state changes', () => {
  expect(countPulsesAfterUpdate({ label: 'Ready', tone: 'success' })).toBe(1);
});

it('does not pulse when only its label changes', () => {
  expect(countPulsesAfterUpdate({ label: 'Day 4' })).toBe(0);
});

it('does not pulse when its row is recycled for another item', () => {
  expect(countPulsesAfterUpdate({ itemKey: 'second', label: 'Ready', tone: 'success' })).toBe(0);
});
