import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntitlementStatus } from '../domain/entitlement';
import type { FormFactor } from '../domain/player';

export const playerTable = sqliteTable('player', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  modelName: text('model_name').notNull(),
  serial: text('serial').notNull().unique(),
  ip: text('ip').notNull(),
  port: integer('port').notNull(),
  formFactor: text('form_factor').$type<FormFactor>().notNull(),
  macAddress: text('mac_address'),
  hasVolumeControl: integer('has_volume_control', { mode: 'boolean' }).notNull(),
  hasPowerControl: integer('has_power_control', { mode: 'boolean' }).notNull(),
  lastSeenAt: text('last_seen_at'),
  createdAt: text('created_at').notNull(),
});

export const channelTable = sqliteTable(
  'channel',
  {
    playerId: text('player_id')
      .notNull()
      .references(() => playerTable.id, { onDelete: 'cascade' }),
    channelId: text('channel_id').notNull(),
    name: text('name').notNull(),
    iconUrl: text('icon_url').notNull(),
    sortIndex: integer('sort_index').notNull(),
    fetchedAt: text('fetched_at').notNull(),
    launchedAt: text('launched_at'),
  },
  (table) => [primaryKey({ columns: [table.playerId, table.channelId] })],
);

/** Holds one row. */
export const appStateTable = sqliteTable('app_state', {
  activePlayerId: text('active_player_id').references(() => playerTable.id, {
    onDelete: 'set null',
  }),
  hapticsOn: integer('haptics_on', { mode: 'boolean' }).notNull(),
  repeatMs: integer('repeat_ms').notNull(),
  showArrows: integer('show_arrows', { mode: 'boolean' }).notNull(),
  showPlaybackButtons: integer('show_playback_buttons', { mode: 'boolean' }).notNull(),
  buttonModeOn: integer('button_mode_on', { mode: 'boolean' }).notNull(),
  keepScreenOn: integer('keep_screen_on', { mode: 'boolean' }).notNull(),
  sessionCount: integer('session_count').notNull(),
  reviewPromptShown: integer('review_prompt_shown', { mode: 'boolean' }).notNull(),
});

/** Holds one row. */
export const entitlementTable = sqliteTable('entitlement', {
  installId: text('install_id').primaryKey(),
  status: text('status').$type<EntitlementStatus>().notNull(),
  purchaseCode: text('purchase_code'),
  paymentRef: text('payment_ref'),
  checkoutUrl: text('checkout_url'),
  updatedAt: text('updated_at').notNull(),
});
