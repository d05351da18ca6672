import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Me, Mutation } from '@/api/types';

import type { Outbox } from '../outbox/outbox';
import type { MutationContext } from '../reducers';
import type { Replicas } from '../replica/replicas';
import { buildCompanyView, buildMutationContext, type CompanyView } from './companyView';

interface CompanyViewsState {
  /** One for each active membership. */
  views: readonly CompanyView[];
}

export interface CompanyViews {
  store: StoreApi<CompanyViewsState>;
  findView(companyId: string): CompanyView | undefined;
  /** Throws unless the user is a member of the company. */
  getView(companyId: string): CompanyView;
  /** Like `getView`, once the stored replica has been read. */
  loadView(companyId: string): Promise<CompanyView>;
  getMutationContext(companyId: string, mutation: Mutation): MutationContext;
  /** Call after a change of the memberships, a replica or the outbox. */
  rebuild(): void;
}

interface CompanyViewsOptions {
  getMe(): Me;
  outbox: Outbox;
  replicas: Replicas;
}

export function createCompanyViews({ getMe, outbox, replicas }: CompanyViewsOptions): CompanyViews {
  const store = createStore<CompanyViewsState>(() => ({ views: [] }));

  function findView(companyId: string): CompanyView | undefined {
    return store.getState().views.find((view) => view.companyId === companyId);
  }

  function getView(companyId: string): CompanyView {
    const view = findView(companyId);
    if (!view) throw new Error(`companyId ${companyId} has no active membership`);
    return view;
  }

  return {
    store,
    findView,
    getView,
    async loadView(companyId) {
      await replicas.load(companyId);
      return getView(companyId);
    },
    getMutationContext: (companyId, mutation) =>
      buildMutationContext(getMe().user, getView(companyId), mutation),
    rebuild() {
      const { user, memberships } = getMe();
      const previousViews = store.getState().views;
      const views = memberships.map((companyMembership) => {
        const companyId = companyMembership.company.id;
        const sources = {
          user,
          companyMembership,
          replica: replicas.get(companyId),
          isReplicaLoaded: replicas.isLoaded(companyId),
          entries: outbox.listEntries(companyId),
        };
        return buildCompanyView(sources, findView(companyId));
      });
      const isUnchanged =
        views.length === previousViews.length &&
        views.every((view, index) => view === previousViews[index]);
      if (!isUnchanged) store.setState({ views });
    },
  };
}
