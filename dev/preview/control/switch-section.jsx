import { Section } from '#app/components/common/section.jsx'
import { SwitchRow } from '#app/components/common/switch-row.jsx'

/** Shows a switch for each key of `labels`. `onChange` receives the changed key and value. */
export function SwitchSection ({ title, labels, values, onChange, children }) {
  return (
    <Section title={title}>
      {Object.entries(labels).map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          value={values[name]}
          onValueChange={(value) => onChange({ [name]: value })}
        />
      ))}
      {children}
    </Section>
  )
}
