import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Typography } from '@/components/ui';
import type { Team } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

import { TeamLogo } from './TeamLogo';

export function CompanyCard({ team, isOwner }: { team: Team; isOwner: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <TeamLogo fileId={team.logoFileId} />
        <View className="grow basis-2/5 gap-0.5">
          <Typography variant="section">{team.name || t('team.unnamed')}</Typography>
          <Typography variant="metadata">
            {team.address || t(isOwner ? 'team.company.purpose' : 'team.company.ownerOnly')}
          </Typography>
        </View>
      </View>
      {isOwner && (
        <Button
          variant="outline"
          isCompact
          icon="create-outline"
          label={t('team.company.edit')}
          onPress={() => navigation.navigate('Company')}
        />
      )}
    </Card>
  );
}
