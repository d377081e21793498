import { SAMPLE_LABELS } from '../../dev/preview/phone/labelPhoto';
import { UNKNOWN_BARCODE } from '../../dev/samples/sampleBarcodes';
import { createEmailAddress } from '../support/signInCodes';
import {
  dragElement,
  fillField,
  openTab,
  pressButton,
} from '../support/userActions';
import type { Tour } from './tour';

export const ACCOUNT_TOURS: Tour[] = [
  {
    name: 'profile',
    seed: {
      allergens: ['milk'],
      diets: ['vegan'],
      avoidTerms: ['E621', 'aspartame'],
      members: { Leo: { allergens: ['nuts'] } },
    },
    async visitStates({ page, t, inspectState }) {
      await openTab(page, t('profile.title'));
      await inspectState('paused', t('notes.alertsPaused'));
      await pressButton(page, /^Leo/);
      await inspectState('member', t('household.remove'));
      await pressButton(page, t('common.back'));
      await pressButton(page, `${t('about.title')}, ${t('about.detail')}`);
      await inspectState('about', t('about.licences.title'));
    },
  },
  {
    name: 'label',
    seed: { allergens: ['milk', 'peanuts'] },
    phoneState: { isPremium: true },
    async visitStates({ phone, page, t, inspectState }) {
      const email = createEmailAddress();
      await phone.scanBarcode(UNKNOWN_BARCODE);
      await pressButton(page, t('lookup.photograph'));
      await inspectState('signed out', t('label.signInTitle'));
      await pressButton(page, t('signIn.title'));
      await fillField(page, t('signIn.email'), email);
      await inspectState('email', t('signIn.emailTitle'));
      await pressButton(page, t('signIn.sendCode'));
      await pressButton(page, t('signIn.verify'));
      await inspectState('code', t('account.error.incompleteCode'));
      await fillField(
        page,
        t('signIn.code'),
        await phone.readSignInCode(email),
      );
      await inspectState('camera', t('label.hint'));

      await phone.setLabelText(SAMPLE_LABELS.blank);
      await pressButton(page, t('label.takePhoto'));
      await pressButton(page, t('label.send'));
      await inspectState('unreadable', t('label.error.unreadable'));
      await phone.setLabelText(SAMPLE_LABELS.food);
      await pressButton(page, t('label.retake'));
      await pressButton(page, t('label.takePhoto'));
      await dragElement(
        page.getByRole('slider', { name: t('label.corner.topLeft') }),
        10,
        50,
      );
      await inspectState('crop', t('label.cropHint'));
      await pressButton(page, t('label.send'));
      await inspectState('result', t('product.aiEstimate'));
      await pressButton(page, t('product.correctText'));
      await inspectState('text', t('labelText.hint'));

      await phone.restartApp();
      await openTab(page, t('profile.title'));
      await inspectState('signed in', t('sync.phase.idle'));
      await pressButton(page, t('account.signOut.action'));
      await inspectState('sign out', t('account.signOut.question'));
    },
  },
];
