import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelSelect } from './PanelSelect';
import { RECOMMENDATION_MODES, recommendationModeStore } from '../services/devRecommendationClient';

export function RecommendationsSection(): ReactElement {
  const selectedMode = useStore(recommendationModeStore, (state) => state.mode);

  return (
    <fieldset>
      <legend>Recommendations</legend>
      <PanelSelect
        label="Server"
        options={RECOMMENDATION_MODES}
        value={selectedMode}
        onChange={(mode) => recommendationModeStore.setState({ mode })}
      />
    </fieldset>
  );
}
