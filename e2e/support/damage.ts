import type { Page } from '@playwright/test';
import { drawDamagePhoto } from '../../dev/demo/drawDamagePhoto';
import { getText, openVehicle, pressButton, signIn } from './steps';

/** Checks a vehicle in and opens its Add damage screen. */
export async function openAddDamage(page: Page, dealership) {
  const vehicle = await dealership.checkIn({ make: 'Ford', model: 'Focus' });
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await pressButton(page, 'Add damage');
  return vehicle;
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Chromium's fake audio device is the microphone. */
export async function recordVoiceNote(page: Page) {
  await pressButton(page, 'Tap to record');
  await getText(page, /^0:(?!00)\d\d$/).waitFor();
  await pressButton(page, 'Tap to finish');
}

async function captureFile(page: Page, buttonName: string, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function takePhoto(page: Page, buttonName: string, damageType = 'scratch') {
  return captureFile(page, buttonName, {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: drawDamagePhoto('blue', damageType),
  });
}

/** Films Chromium's fake camera, so that the clip is playable. */
export async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: { width: 320, height: 240 } });
    const recorder = new MediaRecorder(stream, { mimeType: 'video/webm;codecs=vp8,opus' });
    recorder.onstart = () => setTimeout(() => stream.getTracks().forEach((track) => track.stop()), 1000);
    recorder.start();
    const { data } = await new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    return [...new Uint8Array(await data.arrayBuffer())];
  });
  await captureFile(page, 'Record video', { name: 'clip.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) });
}
