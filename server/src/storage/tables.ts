import type { Generated } from 'kysely';

import type {
  AlertToggle,
  Instant,
  Language,
  StatsEventName,
} from '@weather-prep/core';

/** SQLite has no boolean. */
export type Flag = 0 | 1;

export interface InstallTables {
  installs: {
    install_id: string;
    region_code: string;
    locale: Language;
    push_token: string | null;
    /** Minutes after Korea's midnight; null when the summary is off. */
    summary_minute: number | null;
    rain_now: Flag;
    heavy_rain: Flag;
    heavy_snow: Flag;
    heat_wave: Flag;
    cold_wave: Flag;
  };
  /** When each region with subscribers is next looked at. */
  region_visits: {
    region_code: string;
    due_at: Instant;
    /** Rises with each change of the region's subscribers. */
    revision: number;
  };
  /** An alert's text, stored once for all the installs that got it together. */
  messages: {
    message_id: Generated<number>;
    alert_id: string;
    kind: AlertToggle;
    region_code: string;
    /** A warning's area, type and start: the same at every level. */
    episode: string | null;
    title: string;
    body: string;
    created_at: Instant;
    expires_at: Instant;
  };
  inbox: { install_id: string; alert_id: string; message_id: number };
  /** Inbox rows that the push relay has not accepted yet. */
  pushes: {
    install_id: string;
    alert_id: string;
    due_at: Instant;
    attempts: number;
  };
  stats_events: {
    install_id: string;
    name: StatsEventName;
    happened_at: Instant;
    received_at: Instant;
  };
}

export type Tables = InstallTables;
