import type {Paper} from '../printing/paper';
import {
  getCheckPrintStatus,
  type CheckPrintStatus,
} from '../services/printing/checkPrintStatus';
import {
  getPaperSettings,
  type PaperSettings,
} from '../services/printing/paperSettings';
import {
  previewChecks,
  type CheckJobPreview,
  type CheckJobRequest,
} from '../services/printing/printChecks';
import {createQueryFn, localApi} from './api';

const printingApi = localApi.injectEndpoints({
  endpoints: build => ({
    paperSettings: build.query<PaperSettings, Paper>({
      queryFn: createQueryFn(getPaperSettings),
      providesTags: ['device'],
    }),
    checkPrintStatus: build.query<CheckPrintStatus, readonly string[]>({
      queryFn: createQueryFn(getCheckPrintStatus),
      providesTags: ['ledger', 'device'],
    }),
    checkJobPreview: build.query<CheckJobPreview, CheckJobRequest>({
      queryFn: createQueryFn(previewChecks),
      providesTags: ['ledger', 'device'],
    }),
  }),
});

export const {
  usePaperSettingsQuery,
  useCheckPrintStatusQuery,
  useCheckJobPreviewQuery,
} = printingApi;
