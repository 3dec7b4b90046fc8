import type { ReactElement } from 'react';

import { PanelSelect } from './PanelSelect';
import {
  getModelCondition,
  MODEL_CONDITIONS,
  reloadWithModelCondition,
} from '../services/browserEmbeddingModel';

export function ThematicSection(): ReactElement {
  return (
    <fieldset>
      <legend>Thematic search</legend>
      <PanelSelect
        label="Model"
        options={MODEL_CONDITIONS}
        value={getModelCondition()}
        onChange={reloadWithModelCondition}
      />
    </fieldset>
  );
}
