import type { Printer } from '../../apps/mobile/src/interfaces/printer';

const FRAME_ID = 'print-frame';

/** Prints through the browser. The last job stays in a hidden frame, `#print-frame`, whose title is the job's name. */
export function createFakePrinter(): Printer {
  return {
    async printImage({ name, pngBase64 }) {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${pngBase64}` });
      image.style.cssText = 'display: block; max-width: 100%; max-height: 95vh';
      await image.decode();
      document.getElementById(FRAME_ID)?.remove();
      const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name, hidden: true });
      document.body.append(frame);
      frame.contentDocument?.body.append(image);
      frame.contentWindow?.print();
    },
  };
}
