import {isPersonalStandard} from '../../domain/accountRules';
import {fitImage} from '../elements';
import type {PrintFonts} from '../fonts';
import type {PageElement, PngImage} from '../page';
import {LINE_HEIGHT, layOutLines, layOutText} from '../textLayout';
import type {CheckTemplate} from './checkContent';
import type {LetterheadField} from './checkFields';

const LOGO_GAP = 6;

interface Letterhead {
  logo: PngImage | null | undefined;
  /** Set in bold. */
  nameLines: string[];
  address: readonly string[];
}

/** Returns the logo and the text apart, because pre-printed stock already has the text. */
function layOutLetterhead(
  fonts: PrintFonts,
  {logo, nameLines, address}: Letterhead,
  field: LetterheadField,
): {logo: PageElement[]; text: PageElement[]} {
  const image = logo ? fitImage(logo, field.logo) : null;
  const x = image
    ? Math.max(image.x + image.width + LOGO_GAP, field.textX)
    : field.textX;
  const width = field.right - x;
  const getNameY = (index: number) =>
    field.nameY + index * field.nameSize * LINE_HEIGHT;
  const names = nameLines.flatMap((name, index) =>
    layOutText(fonts, name, {
      x,
      y: getNameY(index),
      width,
      height: index === 0 ? field.nameHeight : undefined,
      size: field.nameSize,
      font: 'bold',
    }),
  );
  const addressY =
    getNameY(nameLines.length - 1) + field.nameSize * 0.3 + field.addressSize;
  const addressLines = layOutLines(fonts, address, {
    x,
    y: addressY,
    width,
    maxY: field.maxY,
    size: field.addressSize,
  });
  return {logo: image ? [image] : [], text: [...names, ...addressLines]};
}

/** Lays out the owner's and the bank's letterheads. The logos are separate, because they print on pre-printed stock too. */
export function layOutLetterheads(
  {fonts, account, images}: CheckTemplate,
  fields: Record<'owner' | 'bank', LetterheadField>,
): {logos: PageElement[]; texts: PageElement[]} {
  const secondName = isPersonalStandard(account) ? account.ownerLine2 : '';
  const owner = layOutLetterhead(
    fonts,
    {
      logo: images.logo,
      nameLines: secondName
        ? [account.ownerLine1, secondName]
        : [account.ownerLine1],
      address: account.address,
    },
    fields.owner,
  );
  const bank = layOutLetterhead(
    fonts,
    {
      logo: images.bankLogo,
      nameLines: [account.bankName],
      address: account.bankAddress,
    },
    fields.bank,
  );
  return {
    logos: [...owner.logo, ...bank.logo],
    texts: [...owner.text, ...bank.text],
  };
}
