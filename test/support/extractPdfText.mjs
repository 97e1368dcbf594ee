// Reads a PDF from standard input with PDF.js and writes its pages as JSON. See readPdf.ts.
import {buffer} from 'node:stream/consumers';
import {getDocument, OPS, Util} from 'pdfjs-dist/legacy/build/pdf.mjs';

async function extractPage(page) {
  const viewport = page.getViewport({scale: 1});
  const {fnArray, argsArray} = await page.getOperatorList();
  const result = {
    width: viewport.width,
    height: viewport.height,
    texts: [],
    imageCount: 0,
  };
  const matrices = [viewport.transform];
  let textMatrix;
  let fontSize;
  fnArray.forEach((operator, index) => {
    const operands = argsArray[index];
    if (operator === OPS.save) {
      matrices.push(matrices.at(-1));
    } else if (operator === OPS.restore) {
      matrices.pop();
    } else if (operator === OPS.transform) {
      matrices.push(Util.transform(matrices.pop(), operands));
    } else if (operator === OPS.setFont) {
      fontSize = operands[1];
    } else if (operator === OPS.setTextMatrix) {
      textMatrix = operands;
    } else if (operator === OPS.paintImageXObject) {
      result.imageCount += 1;
    } else if (operator === OPS.showText) {
      const [glyphs] = operands;
      const [scaleX, , , , x, y] = Util.transform(matrices.at(-1), textMatrix);
      result.texts.push({
        text: glyphs.map(glyph => glyph.unicode).join(''),
        x,
        y,
        width:
          (glyphs.reduce((sum, glyph) => sum + glyph.width, 0) *
            fontSize *
            scaleX) /
          1000,
      });
    }
  });
  return result;
}

const pdf = await getDocument({
  data: new Uint8Array(await buffer(process.stdin)),
  verbosity: 0,
  stopAtErrors: true,
}).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  pages.push(await extractPage(await pdf.getPage(pageNumber)));
}
console.log(JSON.stringify(pages));
