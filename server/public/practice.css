.practice {
  grid-template-columns: minmax(0, 1fr);
}

.educator {
  display: flex;
  align-items: center;
  gap: 12px;
}

.educator p {
  display: grid;
  line-height: 1.375;
}

.avatar {
  flex: none;
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: var(--secondary-container);
  color: var(--on-secondary-container);
  font-size: 1.375rem;
  text-transform: uppercase;
}

.introduction {
  white-space: pre-line;
}

/* Portuguese writes weekdays and months in lower case, except at the start of a line. */
.sentence::first-letter {
  text-transform: uppercase;
}

.honeypot {
  display: none;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 8px;
  font-weight: 500;
}

.slot-picker {
  position: relative;
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  margin-inline: -10px;
}

.slot-picker > legend {
  padding-inline: 10px;
}

.slot-picker input {
  position: absolute;
  opacity: 0;
  pointer-events: none;
}

.weekday {
  padding-bottom: 4px;
  font-size: 0.75rem;
  text-align: center;
  text-transform: capitalize;
}

.day {
  display: grid;
  place-items: center;
  justify-self: center;
  width: min(100%, 48px);
  aspect-ratio: 1;
  border: 2px solid var(--card);
  border-radius: 50%;
  color: var(--outline);
}

label.day {
  background: var(--secondary-container);
  color: var(--on-secondary-container);
  font-weight: 500;
  cursor: pointer;
}

.times {
  display: none;
  order: 1;
  grid-column: 1 / -1;
  grid-template-columns: repeat(auto-fill, minmax(5.25rem, 1fr));
  gap: 8px;
  margin: 16px 10px 8px;
}

:checked + .day + .times {
  display: grid;
}

.times span {
  display: grid;
  place-items: center;
  min-height: 48px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  font-weight: 500;
  font-variant-numeric: tabular-nums;
  cursor: pointer;
}

.times small {
  grid-column: 1 / -1;
}

:checked + label.day,
.times :checked + span {
  background: var(--primary);
  color: var(--on-primary);
}

.times :checked + span {
  border-color: var(--primary);
}

.slot-picker :focus-visible + * {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.meeting {
  display: grid;
  gap: 2px;
  padding: 16px 20px;
  border-radius: 16px;
  background: var(--secondary-container);
  color: var(--on-secondary-container);
}

.meeting a {
  color: inherit;
}

.meeting-times {
  font-size: 1.875rem;
  line-height: 1.25;
}

.meeting.cancelled {
  background: var(--surface-container);
  color: var(--on-surface-variant);
}

.cancelled .meeting-times {
  text-decoration: line-through;
}
