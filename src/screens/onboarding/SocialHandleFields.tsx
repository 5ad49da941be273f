import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SOCIAL_PLATFORMS } from '../../components/artists/labels';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { TextButton } from '../../components/TextButton';
import { colors } from '../../config/colors';
import type { SocialHandle, SocialPlatform } from '../../generated';

const MAX_HANDLE_COUNT = 5;
const PLATFORMS = Object.keys(SOCIAL_PLATFORMS) as SocialPlatform[];

interface SocialHandleFieldsProps {
  handles: SocialHandle[];
  getError(handle: SocialHandle): string | undefined;
  onChange(handles: SocialHandle[]): void;
}

export function SocialHandleFields(props: SocialHandleFieldsProps): ReactElement {
  const { handles, getError, onChange } = props;
  const [isChoosingPlatform, setIsChoosingPlatform] = useState(false);
  const [hasAddedHandle, setHasAddedHandle] = useState(false);

  function openPlatformSheet(): void {
    setIsChoosingPlatform(true);
  }

  function addHandle(platform: SocialPlatform): void {
    setHasAddedHandle(true);
    onChange([...handles, { platform, handle: '' }]);
  }

  function setHandleText(editedItem: SocialHandle, text: string): void {
    onChange(handles.map(item => (item === editedItem ? { ...item, handle: text } : item)));
  }

  return (
    <>
      <SectionHeader title="Social handles">
        {handles.length > 0 && handles.length < MAX_HANDLE_COUNT && (
          <TextButton label="Add" aria-label="Add a social handle" onPress={openPlatformSheet} />
        )}
      </SectionHeader>
      {handles.map((item, index) => {
        const { label, icon } = SOCIAL_PLATFORMS[item.platform];
        return (
          <TextField
            key={index}
            label={`${label} handle`}
            icon={icon}
            placeholder="@name or profile link"
            autoFocus={hasAddedHandle}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            value={item.handle}
            error={getError(item)}
            onChangeText={text => setHandleText(item, text)}
            trailing={
              <IconButton
                icon="close"
                label={`Remove ${label}`}
                color="caption"
                onPress={() => onChange(handles.filter(other => other !== item))}
                style={styles.removeButton}
              />
            }
          />
        );
      })}
      {handles.length === 0 && (
        <Button
          label="Add a social handle"
          icon="plus"
          variant="secondary"
          onPress={openPlatformSheet}
        />
      )}
      <Row gap={6}>
        <Icon name="lock-outline" size={16} color="caption" />
        <AppText variant="caption" style={styles.note}>
          Only our beauty director sees these.
        </AppText>
      </Row>
      <ActionSheet
        isVisible={isChoosingPlatform}
        title="Where's your work?"
        onClose={() => setIsChoosingPlatform(false)}
        actions={PLATFORMS.map(platform => ({
          ...SOCIAL_PLATFORMS[platform],
          onPress: () => addHandle(platform),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -10, backgroundColor: colors.transparent },
  note: { flex: 1 },
});
