import { useState } from 'react';
import { useStore } from 'zustand';
import { useColors } from '../../styles/theme.js';
import { Dialog } from './Dialog.js';
import { Panel } from './Panel.js';
import './stage.css';

/** The app in a phone-sized frame, beside the panel. At phone width the app fills the page and the panel folds away. */
export function Stage({ preview, children }) {
  const dialog = useStore(preview.controls, (state) => state.dialog);
  const waitsForOtherTab = useStore(preview.controls, (state) => state.waitsForOtherTab);
  const [isUnfolded, setUnfolded] = useState(false);
  const variables = Object.fromEntries(
    Object.entries(useColors()).map(([role, color]) => [`--${role}`, color]),
  );

  return (
    <div className="stage" style={variables} data-unfolded={isUnfolded}>
      <main className="phone">
        {waitsForOtherTab && (
          <p className="waiting">The preview is open in another tab. Close that one to go on here.</p>
        )}
        {children}
      </main>
      <Panel preview={preview} />
      <button className="unfold" aria-expanded={isUnfolded} onClick={() => setUnfolded(!isUnfolded)}>
        Preview controls
      </button>
      {dialog && <Dialog key={dialog.title} {...dialog} />}
    </div>
  );
}
