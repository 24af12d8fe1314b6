import type { ComponentProps, ReactElement } from 'react';
import { PageHeader } from '../../components';
import { CurveImage, LOGO_CURVE } from '../soundDrawing';

type AccountHeaderProps = Omit<ComponentProps<typeof PageHeader>, 'overline' | 'renderDrawing'>;

function renderLogo(size: number): ReactElement {
  return <CurveImage curve={LOGO_CURVE} size={size} />;
}

export function AccountHeader(props: AccountHeaderProps): ReactElement {
  return <PageHeader overline="Account" renderDrawing={renderLogo} {...props} />;
}
