import { useEffect, useRef } from 'react'
import { useFormState } from 'react-hook-form'

import { FormScrollView } from '#app/components/common/form-scroll-view.jsx'
import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { OnceSection } from './once-section.jsx'
import { OptionsSection } from './options-section.jsx'
import { ServerRulesSection } from './server-rules-section.jsx'
import { WhatSection } from './what-section.jsx'
import { WhenSection } from './when-section.jsx'

/** The scrolling body of the editor. `children` follow the last section. */
export function ScheduleFields ({ schedule, form, children }) {
  const scrollViewRef = useRef(null)
  const { errors, submitCount } = useFormState({ control: form.control })
  const hasPickerError = Boolean(errors.channelId ?? errors.days ?? errors.windowEnd)

  // An invalid text field scrolls into view by taking the focus, which a picker cannot.
  useEffect(() => {
    if (hasPickerError) scrollViewRef.current.scrollTo({ y: 0 })
  }, [hasPickerError, submitCount])

  return (
    <FormScrollView ref={scrollViewRef}>
      <FormTextField control={form.control} name='name' label='Name' autoCapitalize='sentences' />
      {schedule.type === 'once' && <OnceSection schedule={schedule} />}
      {schedule.type !== 'once' && (
        <>
          <WhatSection schedule={schedule} form={form} />
          <WhenSection schedule={schedule} form={form} />
        </>
      )}
      <OptionsSection schedule={schedule} form={form} />
      <ServerRulesSection schedule={schedule} />
      {children}
    </FormScrollView>
  )
}
