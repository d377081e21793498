import Share from 'react-native-share';
import { shareAdapter } from '../../src/native/shareAdapter';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text without treating dismissal as an error', async () => {
  await shareAdapter.shareText('Nutella: 25');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Nutella: 25',
    failOnCancel: false,
  });
});

test('shares a CSV as a named UTF-8 file that keeps its byte order mark', async () => {
  const content = '\ufeffname\r\nPiña 🍍';
  const expectedBase64 = Buffer.from(content).toString('base64');

  await shareAdapter.shareCsvFile('history.csv', content);

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: [`data:text/csv;base64,${expectedBase64}`],
    filenames: ['history.csv'],
    type: 'text/csv',
    useInternalStorage: true,
    failOnCancel: false,
  });
});
