import type { ReactNode } from 'react';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';

interface TitledActionProps {
  title: string;
  subtitle: string;
  variant?: 'section' | 'strong';
  children: ReactNode;
}

export function TitledAction({ title, subtitle, variant = 'section', children }: TitledActionProps) {
  return (
    <View role="group" aria-label={`${title}, ${subtitle}`} style={[layout.padded, layout.spread]}>
      <View style={layout.start}>
        <Text variant={variant} selectable fit>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
