import { useTranslation } from 'react-i18next';

import {
  Button,
  confirmAction,
  DetailCard,
  IconButton,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { listPropertyReports, ReportRow } from '@/features/reports';
import { useDeleteAndGoBack, useLiveQuery, usePermissions } from '@/hooks';
import type { Property } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import { describePropertySize, propertyTypeIcons } from './describeProperty';

type Props = { property: Property; variant: 'screen' | 'pane' };

export function PropertyDetail({ property, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteAndGoBack = useDeleteAndGoBack(variant);
  const { canDelete } = usePermissions();
  const propertyId = property.id;
  const reports = useLiveQuery(['propertyReports', propertyId], (queries) =>
    listPropertyReports(queries, propertyId),
  );
  const hasFinalisedReport = reports?.some((report) => report.status !== 'draft');

  async function deleteProperty(draftCount: number) {
    const isConfirmed =
      draftCount === 0 ||
      (await confirmAction({
        title: t('properties.deleteTitle'),
        message: t('properties.deleteMessage', { count: draftCount }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) await deleteAndGoBack('property', propertyId, t('properties.deleted'));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          variant={variant}
          title={property.addressLine1}
          subtitle={joinDetails(property.addressLine2, `${property.postcode} ${property.city}`)}
          trailing={
            <IconButton
              icon="create-outline"
              label={t('properties.edit')}
              onPress={() => navigation.navigate('PropertyEdit', { propertyId })}
            />
          }
        />
      }
      footer={
        <Button
          icon="add"
          label={t('reports.newReport')}
          onPress={() => navigation.navigate('NewReport', { propertyId })}
        />
      }
    >
      <PropertyFacts property={property} />
      <SectionHeader title={t('reports.home.title')} />
      {reports?.length === 0 && (
        <Typography color="secondary">{t('properties.noReports')}</Typography>
      )}
      {reports?.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      {reports && canDelete(property) && reports.every(canDelete) && (
        <>
          <Button
            isCompact
            variant="danger"
            icon="trash-outline"
            className="mt-3"
            label={t('properties.delete')}
            isDisabled={hasFinalisedReport}
            onPress={() => deleteProperty(reports.length)}
          />
          {hasFinalisedReport && (
            <Typography variant="metadata" className="text-center">
              {t('properties.deleteBlocked')}
            </Typography>
          )}
        </>
      )}
    </Screen>
  );
}

function PropertyFacts({ property }: { property: Property }) {
  const { t } = useTranslation();
  const describeSupply = (mode: Property['heatingMode'], energy: Property['heatingEnergy']) =>
    joinDetails(
      mode && t(`properties.supplyMode.${mode}`),
      energy && t(`properties.energy.${energy}`),
    );
  return (
    <DetailCard
      details={[
        {
          icon: propertyTypeIcons[property.type],
          label: t('properties.fields.type'),
          text: joinDetails(
            t(`properties.type.${property.type}`),
            describePropertySize(property),
            property.isFurnished && t('properties.furnished'),
          ),
        },
        {
          icon: 'layers-outline',
          label: t('properties.fields.floorNumber'),
          text: property.floorNumber,
        },
        {
          icon: 'key-outline',
          label: t('properties.fields.doorNumber'),
          text: property.doorNumber,
        },
        {
          icon: 'thermometer-outline',
          label: t('properties.fields.heating'),
          text: describeSupply(property.heatingMode, property.heatingEnergy),
        },
        {
          icon: 'water-outline',
          label: t('properties.fields.hotWater'),
          text: describeSupply(property.hotWaterMode, property.hotWaterEnergy),
        },
        {
          icon: 'document-text-outline',
          label: t('properties.fields.notes'),
          text: property.notes,
        },
      ]}
    />
  );
}
