import { render, screen } from '@testing-library/react-native';
import { DateTimeField } from '@/components/ui';
import { ServicesContext } from '@/stores/servicesContext';

it.each([
  ['date', '2027-03-04', '4 Mar 2027'],
  ['time', '08:00', '8:00'],
  ['time', '00:05', '0:05'],
])('shows the %s %s as "%s"', async (mode, value, expected) => {
  render(
    <ServicesContext value={{ adapters: {} }}>
      <DateTimeField mode={mode} label="Start" value={value} defaultValue={value} onChange={jest.fn()} />
    </ServicesContext>,
  );

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
