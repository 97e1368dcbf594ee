import {useEffect, useState} from 'react';
import type {PrintFonts} from '../../printing/fonts';
import {reportUnexpectedError} from '../../services/errorReports';
import {getPrintFonts} from '../../services/printing/printFonts';
import {useServiceContext} from '../../store/ServiceProvider';

interface FontState {
  fonts: PrintFonts | null;
  hasFailed: boolean;
}

/** The fonts are not a query, because the store freezes its data and parsed fonts fill their caches lazily. */
export function usePrintFonts(): FontState {
  const context = useServiceContext();
  const [state, setState] = useState<FontState>({
    fonts: null,
    hasFailed: false,
  });
  useEffect(() => {
    getPrintFonts(context).then(
      fonts => setState({fonts, hasFailed: false}),
      error => {
        reportUnexpectedError(context, error);
        setState({fonts: null, hasFailed: true});
      },
    );
  }, [context]);
  return state;
}
