import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../features/core/services/ServicesContext';
import type {RootScreenProps} from '../../features/navigation/routes';
import {cacheProduct} from '../../features/products/productCache';
import type {PackBarcode} from '../../features/scanner/packBarcode';
import type {PackMatch} from '../../features/scanner/packLookup';
import {usePackScan} from '../../features/scanner/usePackScan';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {PackCodeForm} from '../../widgets/scanner/PackCodeForm';
import {PackMatchSheet} from '../../widgets/scanner/PackMatchSheet';
import {ScannerCamera} from '../../widgets/scanner/ScannerCamera';
import {ScanStatus} from '../../widgets/scanner/ScanStatus';

export const ScannerScreen = ({navigation, route}: RootScreenProps<'Scanner'>): ReactElement => {
  const {t} = useTranslation('scanner');
  const services = useServices();
  const {purpose} = route.params;

  const openMatch = (match: PackMatch, {batch, expiryDate}: PackBarcode): void => {
    // The user may have left while the lookup was in progress.
    if (!navigation.isFocused()) {
      return;
    }
    services.screenReader.announceText(t('found', {name: match.record.name}));
    if (match.kind === 'vaccine') {
      return navigation.popTo(
        'VaccinationEdit',
        {vaccine: match.record, pack: {batch, expiryDate}},
        {merge: true},
      );
    }
    const product = match.record;
    if (purpose === 'vaccination') {
      return navigation.popTo(
        'VaccinationEdit',
        {productName: product.name, isScannedProduct: true, pack: {batch, expiryDate}},
        {merge: true},
      );
    }
    void cacheProduct(services, product);
    if (purpose === 'product') {
      return navigation.replace('ProductDetail', {productId: product.id, expiryDate, batch});
    }
    if (route.params.purpose === 'refill') {
      const {medicationId} = route.params;
      return navigation.popTo('Refill', {medicationId, pack: {product, expiryDate}}, {merge: true});
    }
    navigation.popTo('MedicationEdit', {product, expiryDate}, {merge: true});
  };

  const openNameSearch = (): void => {
    if (purpose === 'product') {
      navigation.popTo('Tabs', {screen: 'MedicinesTab'});
    } else if (purpose === 'medication') {
      navigation.replace('ProductPicker');
    } else {
      const barcode = state.kind === 'failed' ? state.barcode : undefined;
      navigation.replace('VaccineList', {
        pack: barcode && {batch: barcode.batch, expiryDate: barcode.expiryDate},
      });
    }
  };

  const {state, inputSource, handleScan, lookUpTypedText, retryLookup} = usePackScan(
    purpose,
    openMatch,
  );
  const [dismissedMatches, setDismissedMatches] = useState<PackMatch[]>();
  const isChooserOpen =
    state.kind === 'matched' && state.matches.length > 1 && state.matches !== dismissedMatches;
  const isTyped = inputSource === 'keyboard';
  const isBusy = state.kind === 'lookingUp';
  const statusActions = {
    onRetry: retryLookup,
    onSearchByName: purpose === 'refill' ? undefined : openNameSearch,
  };

  return (
    <ScrollScreen title={t('title')}>
      <Gutter>
        <ScanStatus state={isTyped ? {kind: 'scanning'} : state} {...statusActions} />
      </Gutter>
      <ScannerCamera isPaused={isChooserOpen} onScan={handleScan} />
      <PackCodeForm
        isBusy={isBusy}
        result={isTyped && !isBusy && <ScanStatus state={state} {...statusActions} />}
        onSubmit={lookUpTypedText}
      />
      {state.kind === 'matched' && (
        <PackMatchSheet
          matches={state.matches}
          isOpen={isChooserOpen}
          onSelect={match => openMatch(match, state.barcode)}
          onClose={() => setDismissedMatches(state.matches)}
        />
      )}
    </ScrollScreen>
  );
};
