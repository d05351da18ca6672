import type { Backend } from '../../services/backend';
import { t, type Device } from '../harness';
import { escapeRegExp } from './escapeRegExp';

/** Matches an accessible name whose first part is `text`. */
export function matchNameStart(text: string): RegExp {
  return new RegExp(`^${escapeRegExp(text)}(,|$)`);
}

export async function requestSignInCode(device: Device, email: string): Promise<void> {
  await device.press(t('auth:welcome.signIn'));
  await device.fill(t('auth:email.label'), email);
  await device.press(t('auth:email.send'));
}

export async function signInThroughScreens(
  device: Device,
  { inbox }: Pick<Backend, 'inbox'>,
  email: string,
): Promise<void> {
  await requestSignInCode(device, email);
  await device.fill(t('auth:code.label'), await inbox.takeSignInCode(email));
}

export async function completeProfile(device: Device, name: string): Promise<void> {
  await device.fill(t('auth:profile.name'), name);
  await device.press(t('common:actions.continue'));
}

export async function createCompany(device: Device, name: string): Promise<void> {
  await device.press(t('auth:createCompany.title'));
  await device.fill(t('auth:company.name'), name);
  await device.press(t('auth:createCompany.submit'));
}

export async function joinCompany(device: Device, inviteCode: string): Promise<void> {
  await device.press(matchNameStart(t('auth:joinCompany.title')));
  await device.fill(t('auth:joinCompany.label'), inviteCode);
  await device.press(t('auth:joinCompany.submit'));
}

export async function openFromMore(device: Device, route: string): Promise<void> {
  await device.press(t('common:tabs.more'));
  await device.press(matchNameStart(t(`home:more.${route}.title`)));
}
