export const alignment = {
  page: {
    line: 'Line {{mark}}',
    distance: 'Should be {{inches}} in ({{millimeters}} mm)',
    fromEdge: {left: 'from the left edge', top: 'from the top edge'},
    test: {
      title: 'Alignment test page',
      paragraphs: [
        'With a ruler, measure from the left edge of the paper to line A, and from the same edge to line B.',
        'Then measure from the top edge of the paper to line C, and from the same edge to line D.',
        'Enter the four distances in Checkwright. Use your own ruler, since the printed ones shrink with the page.',
      ],
    },
    proof: {
      title: 'Corrected page',
      paragraphs: [
        'This page is printed with your correction. Each line should now be where its caption says, within 1/32 in.',
        'If a line is still off, print a new test page and measure again. Don’t enter distances from this page.',
      ],
    },
  },
  title: 'Printer alignment',
  shortTitle: 'Alignment',
  paper: 'Paper',
  corrected: 'Corrected',
  print: {
    title: '1. Print the test page',
    hint: 'Use plain paper, with the tray and print settings you use for this paper.',
    action: 'Print test page',
  },
  measure: {
    title: '2. Measure the four lines',
    hint: 'Measure with a ruler from the edge of the paper. Decimals and fractions both work.',
    unit: 'Unit',
    units: {inches: 'Inches', millimeters: 'Millimeters'},
    field: {
      left: 'Left edge to line {{mark}}',
      top: 'Top edge to line {{mark}}',
    },
    expected: {
      inches: 'About {{expected}} in',
      millimeters: 'About {{expected}} mm',
    },
    diagram:
      'Lines A and B are measured from the left edge of the sheet, and lines C and D from its top edge.',
    action: 'Save correction',
    saved: 'Correction saved',
    savedAction: 'Print to confirm',
  },
  confirm: {
    title: '3. Confirm the correction',
    none: 'No correction',
    noneHint: 'Pages on this paper print as they are.',
    active: 'Correction is on',
    activeHint:
      'Pages print at {{widthPercent}}% width and {{heightPercent}}% height, shifted into position.',
    footer: 'Corrections are kept on this device, one for each paper.',
    action: 'Print corrected page',
  },
  reset: {
    action: 'Remove correction',
    title: 'Remove this correction?',
    message: 'To get it back, you’ll need to measure a test page again.',
    confirm: 'Remove',
  },
  validation: {
    invalidLength: {
      inches: 'Enter inches, like 1.06 or 1 1/16',
      millimeters: 'Enter millimeters, like 26.5',
    },
    implausibleLength: {
      inches: 'This should be close to {{expected}} in. Measure it again.',
      millimeters: 'This should be close to {{expected}} mm. Measure it again.',
    },
  },
  errors: {
    implausibleScale:
      'Lines {{nearMark}} and {{farMark}} mean the page printed at {{percent}}% of its size. Measure them again. If they’re right, choose Letter paper and 100% in the print dialog and print a new test page.',
    beyondCorrection:
      'Lines {{nearMark}} and {{farMark}} are too far off to correct without cutting off part of a check. Measure them again. If they’re right, check the paper guides, choose Letter paper and 100% in the print dialog, and print a new test page.',
  },
} as const;
