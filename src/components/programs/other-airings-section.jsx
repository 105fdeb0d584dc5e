import { SectionRow } from '#app/components/common/section-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { getProgramMark } from '#app/guide/program-state.js'
import { useAiringsById } from '#app/hooks/use-airings-by-id.js'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { useOpenProgram } from '#app/hooks/use-open-program.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { listOtherAirings } from '#app/store/programs.js'
import { ProgramMark } from './program-mark.jsx'

export function OtherAiringsSection ({ programId, now }) {
  const { data: programs = [] } = useServerQuery(listOtherAirings, { programId })
  const { formatDayAndTime } = useTimeFormat()
  const channelsById = useChannelsById()
  const airingsById = useAiringsById()
  const openProgram = useOpenProgram()
  if (programs.length === 0) return null

  return (
    <Section title='Also on'>
      {programs.map((program) => (
        <SectionRow
          key={program.id}
          title={formatDayAndTime(program.start, now)}
          subtitle={channelsById.get(program.channelId)?.displayName}
          trailing={<ProgramMark mark={getProgramMark(program, airingsById)} />}
          onPress={() => openProgram(program)}
        />
      ))}
    </Section>
  )
}
