import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenExample } from '../stack-list/use-open-example';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { PageScroll } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { Heading, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';

interface HelpTopic {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

const TOPICS: HelpTopic[] = [
  {
    icon: 'vector-polyline',
    title: 'Walk the loop',
    paragraphs: [
      'Start at one side of the gap. Go from part to part, through the faces that touch, until you reach the other side. Enter each size once.',
      'For each part, ask what the gap does when only that part gets bigger. If it opens, the part adds. If it closes, the part takes. The loop diagram in Analysis makes a wrong direction easy to see.',
    ],
  },
  {
    icon: 'scale-balance',
    title: 'Worst case or RSS',
    paragraphs: [
      'Worst case puts every part at its worst limit at once. If it passes, every assembly of in-tolerance parts fits.',
      'RSS, the root sum of squares, expects variations to partly cancel. It allows looser parts, and accepts a few rejects. It suits many independent parts made in volume.',
    ],
  },
  {
    icon: 'arrow-expand-horizontal',
    title: 'The coverage factor k',
    paragraphs: [
      'The RSS span is the mean gap ± k standard deviations. For a bell-shaped gap, k = 1 covers about 68% of assemblies, k = 2 about 95% and k = 3 about 99.7%. k changes the RSS verdict, not the predicted reject rate.',
    ],
  },
  {
    icon: 'chart-bell-curve',
    title: 'Normal or uniform',
    paragraphs: [
      'Choose normal for a controlled process that is centred in its tolerance. The limits are then taken as ±3σ.',
      'Choose uniform when any size within the limits is as likely, as with tool wear or an unknown supplier. It is the more cautious choice.',
    ],
  },
  {
    icon: 'cellphone-lock',
    title: 'Where records are kept',
    paragraphs: [
      'Stacks and builds are stored only on this device. Endplay has no account and sends nothing. Deleting the app deletes them.',
      'On Android they are left out of cloud backup. On iPhone and iPad they are part of your own device backup, in iCloud or on a computer.',
    ],
  },
];

export function HelpScreen(): ReactElement {
  const openExample = useOpenExample();
  return (
    <Screen>
      <PageScroll>
        {TOPICS.map(({ icon, title, paragraphs }) => (
          <Card key={title}>
            <View style={layoutStyles.row}>
              <Icon name={icon} color="accent" size={22} />
              <Heading>{title}</Heading>
            </View>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        ))}
        <Button label="Open an example" onPress={openExample} />
      </PageScroll>
    </Screen>
  );
}
