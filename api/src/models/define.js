import { DataTypes } from 'sequelize';
import { sequelize } from '../db/connection.js';

/** Declared by name rather than as DataTypes.DATE, so that it stays an ISO string. */
export const INSTANT = 'TIMESTAMPTZ';
export const { ARRAY, BIGINT, BOOLEAN, DATEONLY, DOUBLE, INTEGER, JSON: JSON_TEXT, JSONB, TEXT, UUID } = DataTypes;

/** The refusal to give when a named database constraint is broken. */
export const constraintRefusals = new Map();

const requireCompany = ({ where }) => {
  if (!where?.company_id) throw new Error('Company data must be reached through a store.');
};

/** A table of company data. `noun` names a row in messages and in the audit trail. */
export const defineModel = (table, noun, columns, refusals = {}) => {
  for (const [constraint, refusal] of Object.entries(refusals)) constraintRefusals.set(constraint, refusal);
  const Model = sequelize.define(
    table,
    { id: { type: UUID, primaryKey: true }, company_id: UUID, ...columns },
    {
      tableName: table,
      timestamps: false,
      hooks: {
        beforeFind: requireCompany,
        beforeCount: requireCompany,
        beforeBulkUpdate: requireCompany,
        beforeBulkDestroy: requireCompany,
      },
    },
  );
  return Object.assign(Model, { noun });
};
