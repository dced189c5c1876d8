import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {createDefaultNames} from '../i18n/defaultNames';
import type {Dependencies} from '../ports/dependencies';
import type {ServiceContext} from '../services/serviceContext';
import {readSettings} from '../services/settings';
import {setSettings} from '../store/settingsSlice';
import {useAppDispatch, useAppSelector} from '../store/store';
import {useErrorEscalation} from './useErrorEscalation';
import {useRequiredContext} from './useRequiredContext';

const Context = createContext<ServiceContext | undefined>(undefined);

/** Opens the database, keeps the store's settings equal to it, and renders `children` once both are ready. */
export function ServiceProvider({
  dependencies,
  children,
}: PropsWithChildren<{dependencies: Dependencies}>) {
  const {i18n} = useTranslation();
  const dispatch = useAppDispatch();
  const escalateError = useErrorEscalation();
  const hasSettings = useAppSelector(state => state.settings !== null);
  const [context, setContext] = useState<ServiceContext>();

  useEffect(() => {
    const {database, ...devicePorts} = dependencies;
    database.openStorage().then(
      storage =>
        setContext({
          ...devicePorts,
          storage,
          defaultNames: createDefaultNames(i18n.t),
        }),
      escalateError,
    );
  }, [dependencies, escalateError, i18n]);

  useEffect(() => {
    if (!context) {
      return undefined;
    }
    const loadSettings = () =>
      readSettings(context).then(
        settings => dispatch(setSettings(settings)),
        escalateError,
      );
    loadSettings();
    return context.storage.subscribeToCommits(loadSettings);
  }, [context, dispatch, escalateError]);

  return context && hasSettings ? (
    <Context value={context}>{children}</Context>
  ) : null;
}

export function useServiceContext(): ServiceContext {
  return useRequiredContext(Context, 'ServiceProvider');
}
