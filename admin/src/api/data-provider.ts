import type { ImportCounts, ImportPreview } from '@perron/domain/content-import';
import type { FeedbackRecord, StepFreeChoice } from '@perron/domain/editing';
import { useDataProvider, type DataProvider, type Identifier } from 'react-admin';
import { ask, send } from './http';

const pathOf = (resource: string, id: Identifier) => `admin/${resource}/${encodeURIComponent(id)}`;

const unused = () => Promise.reject(new Error('The panel handles records one at a time.'));

const collections: DataProvider = {
  async getList(resource, { pagination, sort, filter }) {
    const query = { ...filter, ...pagination, sort: sort?.field, order: sort?.order.toLowerCase() };
    const { items, total } = await ask<{ items: []; total: number }>(`admin/${resource}`, { query });
    return { data: items, total };
  },
  getOne: async (resource, { id }) => ({ data: await ask(pathOf(resource, id)) }),
  create: async (resource, { data }) => ({
    data: await ask(`admin/${resource}`, { method: 'POST', body: data }),
  }),
  update: async (resource, { id, data }) => ({
    data: await ask(pathOf(resource, id), { method: 'PUT', body: data }),
  }),
  async delete(resource, { id, previousData }) {
    await ask(pathOf(resource, id), { method: 'DELETE', query: { version: previousData?.version } });
    return { data: previousData as NonNullable<typeof previousData> };
  },
  getMany: unused,
  getManyReference: unused,
  updateMany: unused,
  deleteMany: unused,
};

const actions = {
  setStepFree: (stationId: string, body: StepFreeChoice) =>
    ask(`${pathOf('stations', stationId)}/step-free`, { method: 'PUT', body }),

  moveContent: (stationId: string, toStationId: string) =>
    ask(`${pathOf('stations', stationId)}/move`, { method: 'POST', body: { toStationId } }),

  answer: ({ id, version }: FeedbackRecord, text: string) =>
    ask(`${pathOf('feedback', id)}/answers`, { method: 'POST', body: { text, version } }),

  exportCsv: async (resource: string, delimiter: string) =>
    (await send(`admin/${resource}/export`, { query: { delimiter } })).blob(),

  previewImport: (resource: string, body: Blob) =>
    ask<ImportPreview>(`admin/${resource}/import/preview`, { method: 'POST', body }),

  applyImport: (resource: string, body: Blob, fingerprint: string) =>
    ask<ImportCounts>(`admin/${resource}/import`, { method: 'POST', body, query: { fingerprint } }),
};

export const dataProvider = { ...collections, ...actions };

/** The calls that are no plain reads and writes. Like those, they sign out an editor whose role has gone. */
export const useActions = (): typeof actions => useDataProvider<typeof dataProvider>();
