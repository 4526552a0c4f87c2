@import './base.css';
