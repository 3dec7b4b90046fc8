import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { FormTextField } from '@/components/fields/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { DiscardChangesGuard } from '@/components/overlays/DiscardChangesGuard';

import { AddressField } from './AddressField';
import { LinkExample } from './LinkExample';
import { TemplateField } from './TemplateField';
import { useLinkForm, type LinkFormOptions } from '../hooks/useLinkForm';

export function LinkForm({ link, system }: LinkFormOptions): ReactElement {
  const { control, template, hasChanges, isSavedRef, saveLink, deleteLink } = useLinkForm({
    link,
    system,
  });
  return (
    <Screen
      kind="form"
      title={link ? 'Edit link' : (system?.name ?? 'New link')}
      actions={
        link && (
          <IconButton
            icon={Delete02Icon}
            label="Delete link"
            onPress={() => deleteLink.run(link.id)}
          />
        )
      }
      footer={<Button label="Save" isBusy={saveLink.isRunning} onPress={saveLink.run} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Shown on the button"
        autoCapitalize="words"
      />
      {system ? (
        <AddressField
          control={control}
          label="Catalogue address"
          placeholder={system.exampleAddress}
          hint="Search for anything in your library’s catalogue and paste that page’s address here."
        />
      ) : (
        <TemplateField control={control} />
      )}
      <LinkExample template={template} />
      <DiscardChangesGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}
