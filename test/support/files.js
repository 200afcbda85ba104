import {pressButton} from './journeys';

export const SAMPLE_BILL_PATH = 'dev/samples/january-bill.pdf';

/** Presses the button that opens the picker. `file` is a path or Playwright's file payload. */
export async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}
