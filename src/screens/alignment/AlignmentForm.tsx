import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Columns} from '../../components/Columns';
import {FormScreen} from '../../components/form/FormScreen';
import {useAppForm} from '../../components/form/useAppForm';
import {usePrintAction} from '../../components/printing/usePrintAction';
import {showToast} from '../../components/Toast';
import {findValidationIssues} from '../../domain/validation';
import type {LengthUnit} from '../../printing/alignment/lengths';
import {
  createMeasurementSchema,
  type Measurements,
} from '../../printing/alignment/measurementSchema';
import {
  printAlignmentPage,
  saveMeasurements,
} from '../../services/printing/alignment';
import {CorrectionSection} from './CorrectionSection';
import {MeasurementSection} from './MeasurementSection';
import {TestPageSection, type TestPageSectionProps} from './TestPageSection';

export function AlignmentForm(props: TestPageSectionProps) {
  const {t} = useTranslation();
  const {paper} = props;
  const form = useAppForm<Measurements & {unit: LengthUnit}>({
    initialValues: {unit: 'inches', A: '', B: '', C: '', D: ''},
    findIssues: values =>
      findValidationIssues(createMeasurementSchema(values.unit), values),
  });
  const proofAction = usePrintAction((context, interaction) =>
    printAlignmentPage(context, paper, 'proof', interaction),
  );

  const saveCorrection = () =>
    form.submitWith(async (context, values) => {
      await saveMeasurements(context, {
        paperId: paper.id,
        unit: values.unit,
        measurements: values,
      });
      form.formik.resetForm({values});
      showToast(t('alignment.measure.saved'), 'success', {
        label: t('alignment.measure.savedAction'),
        onPress: proofAction.startPrinting,
      });
    });

  return (
    <FormScreen
      form={form}
      isWide
      footer={
        <AppButton
          title={t('alignment.measure.action')}
          onPress={saveCorrection}
          isLoading={form.isSubmitting}
        />
      }>
      <Columns
        left={<TestPageSection {...props} />}
        right={
          <>
            <MeasurementSection unit={form.values.unit} />
            <CorrectionSection
              paper={paper}
              onPrint={proofAction.startPrinting}
              isPrinting={proofAction.isPrinting}
            />
          </>
        }
      />
    </FormScreen>
  );
}
