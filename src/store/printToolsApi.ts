import {
  getDepositSlip,
  listDepositSlips,
  type DepositSlipSummary,
} from '../services/depositSlips';
import {
  listAlignablePapers,
  type AlignablePaper,
} from '../services/printing/alignment';
import {
  previewBlanks,
  type BlankJobPreview,
  type BlankJobRequest,
} from '../services/printing/printBlanks';
import {
  previewDepositSlip,
  type SlipJobPreview,
  type SlipJobRequest,
} from '../services/printing/printDepositSlip';
import {getPrintQueue, type PrintQueue} from '../services/printQueue';
import {createQueryFn, localApi} from './api';

const printToolsApi = localApi.injectEndpoints({
  endpoints: build => ({
    printQueue: build.query<PrintQueue, void>({
      queryFn: createQueryFn(getPrintQueue),
      providesTags: ['ledger'],
    }),
    depositSlips: build.query<DepositSlipSummary[], void>({
      queryFn: createQueryFn(listDepositSlips),
      providesTags: ['ledger'],
    }),
    depositSlip: build.query<DepositSlipSummary, string>({
      queryFn: createQueryFn(getDepositSlip),
      providesTags: ['ledger'],
    }),
    slipJobPreview: build.query<SlipJobPreview, SlipJobRequest>({
      queryFn: createQueryFn(previewDepositSlip),
      providesTags: ['ledger', 'device'],
    }),
    blankJobPreview: build.query<BlankJobPreview, BlankJobRequest>({
      queryFn: createQueryFn(previewBlanks),
      providesTags: ['ledger', 'device'],
    }),
    alignablePapers: build.query<AlignablePaper[], void>({
      queryFn: createQueryFn(listAlignablePapers),
      providesTags: ['ledger', 'device'],
    }),
  }),
});

export const {
  usePrintQueueQuery,
  useDepositSlipsQuery,
  useDepositSlipQuery,
  useSlipJobPreviewQuery,
  useBlankJobPreviewQuery,
  useAlignablePapersQuery,
} = printToolsApi;
