import {AppText, type AppTextProps} from '../AppText';

export function FieldError({
  error,
  ...textProps
}: AppTextProps & {error: string | undefined}) {
  return error === undefined ? null : (
    <AppText variant="label" color="moneyOut" role="alert" {...textProps}>
      {error}
    </AppText>
  );
}
