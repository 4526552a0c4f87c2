/* The variables come from src/constants/theme.ts, through scripts/create-theme-css.ts. */
@import './base.css';
@import './controls.css';
@import './overlays.css';
@import './pin-screen.css';
@import './workspace.css';
@import './timeline.css';
@import './editor.css';
@import './type-fields.css';
@import './preview.css';
@import './attachments.css';
