import { act, screen } from '@testing-library/react-native';
import {
  SAMPLE_BARCODES,
  UNKNOWN_BARCODE,
} from '../../dev/samples/sampleBarcodes';
import { openTab, pressButton, signIn } from '../support/screenActions';
import { setUpApp } from '../support/setUpApp';
import { buildError } from '../support/userData/FakeServer';

const renderApp = setUpApp();

const LABEL_REPLY = {
  status: 200,
  data: { ingredientsText: 'Sugar, whey powder, salt' },
};

async function openCapture(
  code = UNKNOWN_BARCODE,
  buttonName = 'Photograph ingredients',
) {
  const app = await renderApp({ isPremium: true, allergens: ['milk'] });
  const readLabel = jest.fn().mockResolvedValue(LABEL_REPLY);
  app.server.overrides.set('POST /labels', readLabel);
  await app.scanBarcode(code);
  await pressButton(buttonName);
  await signIn();
  return { ...app, readLabel };
}

async function sendPhoto(sourceButton = 'Take photo') {
  await pressButton(sourceButton);
  await pressButton('Send');
}

test.each(['Take photo', 'Choose photo'])(
  '"%s" and Send open Product as an AI estimate',
  async sourceButton => {
    await openCapture();
    await sendPhoto(sourceButton);
    expect(await screen.findByText('AI estimate')).toBeOnTheScreen();
  },
);

test('a second photo can be undone', async () => {
  const { readLabel } = await openCapture();
  await sendPhoto();
  await pressButton('Analyse label photo');
  readLabel.mockResolvedValue({
    status: 200,
    data: { ingredientsText: 'Rice, water, salt' },
  });
  await sendPhoto();
  await screen.findByText('Rice, water, salt');

  await pressButton('Undo');

  expect(await screen.findByText('Sugar, whey powder, salt')).toBeOnTheScreen();
});

test('a label result enters History', async () => {
  await openCapture();
  await sendPhoto();
  await screen.findByText('AI estimate');
  await pressButton('Back');
  await openTab('History');
  expect(
    await screen.findByText(`Product ${UNKNOWN_BARCODE}`),
  ).toBeOnTheScreen();
});

test("a label adds its allergens to a database product's", async () => {
  await openCapture(SAMPLE_BARCODES.ketchup, 'Analyse label photo');
  await sendPhoto();
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Milk: whey powder/,
  );
});

test('an INCI list is taken as a cosmetic', async () => {
  const { readLabel } = await openCapture();
  readLabel.mockResolvedValue({
    status: 200,
    data: {
      ingredientsText:
        'Aqua, Sodium Laureth Sulfate, Cocamidopropyl Betaine, Parfum',
    },
  });
  await sendPhoto();
  expect(
    await screen.findByRole('heading', { name: 'Sulfates' }),
  ).toBeOnTheScreen();
});

test('empty text asks for a retake', async () => {
  const { readLabel } = await openCapture();
  readLabel.mockResolvedValue({ status: 200, data: { ingredientsText: '' } });
  await sendPhoto();
  expect(
    await screen.findByText("Couldn't read the label – retake in better light"),
  ).toBeOnTheScreen();
});

test('a failed upload keeps the photo for a retry', async () => {
  const { readLabel } = await openCapture();
  readLabel.mockResolvedValueOnce(buildError(503, 'reader_busy'));
  await sendPhoto();
  await screen.findByText(/Your photo is still here/);

  await pressButton('Send');
  expect(await screen.findByText('AI estimate')).toBeOnTheScreen();
});

test('the reply to a cancelled upload is discarded', async () => {
  const { readLabel } = await openCapture();
  let sendReply = () => {};
  readLabel.mockReturnValue(
    new Promise(resolve => (sendReply = () => resolve(LABEL_REPLY))),
  );
  await sendPhoto();

  await pressButton('Cancel');
  await act(sendReply);

  await pressButton('Back');
  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
});
