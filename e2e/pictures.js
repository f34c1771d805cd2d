const { pressControl } = require('./support');

const RECEIPT_LINES = [
  ['Standing ticket', '36.00'],
  ['Standing ticket', '36.00'],
  ['Booking fee', '8.00'],
  ['TOTAL EUR', '80.00'],
].map(
  ([label, amount], index) =>
    `<text x="60" y="${170 + index * 34}">${label}</text><text x="240" y="${170 + index * 34}" text-anchor="end">${amount}</text>`,
);

const PICTURES = {
  concert: `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#1d1147"/><stop offset="1" stop-color="#e2567a"/></linearGradient>
    <rect width="400" height="300" fill="url(#sky)"/>
    <path d="M70 0 150 240H250zM330 0 150 240H250zM200 0 130 240H270z" fill="#ffe9a8" opacity=".3"/>
    <path d="M188 240v-52a12 12 0 1 1 24 0v52zM0 300V238H400V300z" fill="#120a26"/><circle cx="200" cy="162" r="11" fill="#120a26"/>
    <path d="M0 272H400" stroke="#05030c" stroke-width="34" stroke-linecap="round" stroke-dasharray="0 38"/>
  </svg>`,
  receipt: `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="#8a6a48"/><rect x="42" y="24" width="216" height="352" fill="#fbf8f0"/>
    <g font-family="monospace" font-size="12" fill="#2b2b2b">
      <text x="150" y="95" font-size="20" text-anchor="middle">BOX OFFICE</text>${RECEIPT_LINES.join('')}
    </g>
    <path d="M70 330H230" stroke="#2b2b2b" stroke-width="34" stroke-dasharray="2 3 5 2 1 4"/>
  </svg>`,
};

/** Returns a picture of `PICTURES` as the bytes of a JPEG file. */
async function renderPicture(page, name) {
  const dataUrl = await page.evaluate(async (svg) => {
    const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
    canvas.getContext('2d').drawImage(image, 0, 0);
    return canvas.toDataURL('image/jpeg');
  }, PICTURES[name]);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Presses `buttonName` in a gallery and chooses the JPEG `buffers` from the library. */
async function attachPictures(page, buttonName, buffers) {
  await pressControl(page, buttonName);
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose from your library');
  const files = buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}

module.exports = { attachPictures, renderPicture };
