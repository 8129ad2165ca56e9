import type {ReactNode} from 'react';

interface PanelSectionProps {
  title: string;
  error?: string;
  children: ReactNode;
}

const PanelSection = ({title, error, children}: PanelSectionProps) => (
  <section>
    <h2>{title}</h2>
    {children}
    {error && <p role="alert">{error}</p>}
  </section>
);

export default PanelSection;
