import {makeStyles} from '@rneui/themed';
import {useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, View} from 'react-native';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useAction} from '../../components/useAction';
import type {ImageRole} from '../../domain/records';
import type {PngImage} from '../../printing/page';
import {pickAccountImage} from '../../services/imageCapture';
import {useColors} from '../../theme/theme';
import {radius, sizes, spacing} from '../../theme/tokens';
import {SignaturePad} from './SignaturePad';

const ROLE_ICONS: Record<ImageRole, IconName> = {
  logo: 'add-photo-alternate',
  bankLogo: 'account-balance',
  signature: 'draw',
};

interface Props {
  imageRole: ImageRole;
  image: PngImage | null;
  onChange(image: PngImage | null): void;
}

export function AccountImageRow({imageRole, image, onChange}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const dialogs = useDialogs();
  const title = t(`images.roles.${imageRole}`);
  const isSignature = imageRole === 'signature';
  // The form can change while a picker is open, so the result goes to the latest callback.
  const onChangeRef = useRef(onChange);
  useLayoutEffect(() => {
    onChangeRef.current = onChange;
  });

  const [choosePhoto, isConverting] = useAction(async context => {
    const photo = await pickAccountImage(context, imageRole);
    if (photo) {
      onChangeRef.current(photo);
    }
  });

  async function drawSignature() {
    const signature = await dialogs.showDialog<PngImage>(
      t('images.draw'),
      close => <SignaturePad onDone={close} />,
    );
    if (signature) {
      onChangeRef.current(signature);
    }
  }

  const showOptions = () =>
    dialogs.showMenu(title, [
      isSignature && {
        icon: 'gesture',
        title: t('images.draw'),
        onPress: drawSignature,
      },
      {
        icon: 'photo-library',
        title: t('images.choosePhoto'),
        subtitle: isSignature ? t('images.signaturePhotoHint') : undefined,
        onPress: choosePhoto,
      },
      image !== null && {
        icon: 'delete-outline',
        color: 'moneyOut',
        title: t('images.remove'),
        onPress: () => onChangeRef.current(null),
      },
    ]);

  return (
    <ListRow
      title={title}
      subtitle={image ? t('images.change') : t(`images.hints.${imageRole}`)}
      leading={
        <View aria-hidden style={[styles.thumbnail, image && styles.paper]}>
          {image ? (
            <Image
              source={{uri: `data:image/png;base64,${image.pngBase64}`}}
              resizeMode="contain"
              style={styles.image}
            />
          ) : (
            <Icon name={ROLE_ICONS[imageRole]} />
          )}
        </View>
      }
      trailing={
        isConverting ? (
          <ActivityIndicator
            color={colors.accent}
            aria-label={t('common.loading')}
          />
        ) : undefined
      }
      onPress={image || isSignature ? showOptions : choosePhoto}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  thumbnail: {
    width: sizes.heroBadge,
    height: sizes.row,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  paper: {
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  image: {width: '100%', height: '100%'},
}));
