import type {Locality} from '@apobell/contract/pharmacies';
import {useState} from 'react';

import {useDebouncedValue} from '../../shared/react/useDebouncedValue';
import type {SearchTarget} from './pharmaciesApi';
import {isIncompleteSearchText, toSearchArea} from './pharmacySearch';
import type {SearchArea} from './searchAreaSettings';

const SEARCH_DELAY_MS = 300;

type InputState = {text: string; isSubmitted?: boolean; chosenArea?: SearchArea};

export type PlaceInput = {
  text: string;
  target: SearchTarget | null;
  isIncomplete: boolean;
  isSubmitted: boolean;
  changeText: (text: string) => void;
  setIsSubmitted: (isSubmitted: boolean) => void;
  chooseLocality: (locality: Locality) => void;
};

/** Holds the search field's text, and the locality chosen among several matches. */
export const usePlaceInput = (): PlaceInput => {
  const [{text, isSubmitted = false, chosenArea}, setState] = useState<InputState>({text: ''});
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText, SEARCH_DELAY_MS);
  const searchText = isSubmitted || trimmedText === '' ? trimmedText : debouncedText;
  const isIncomplete = isIncompleteSearchText(searchText);
  return {
    text,
    target: chosenArea ?? (searchText === '' || isIncomplete ? null : searchText),
    isIncomplete,
    isSubmitted,
    changeText: newText => setState({text: newText}),
    setIsSubmitted: value => setState(state => ({...state, isSubmitted: value})),
    chooseLocality: ({correction, ...locality}) =>
      setState({text: locality.name, chosenArea: toSearchArea(locality)}),
  };
};
