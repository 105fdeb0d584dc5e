import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { Navigate } from 'react-router-native'

import { detectServer } from '#app/api/recording-client.js'
import { Button } from '#app/components/common/button.jsx'
import { FormScrollView } from '#app/components/common/form-scroll-view.jsx'
import { ConnectionFields } from '#app/components/settings/connection-fields.jsx'
import { RequirementsSection } from '#app/components/settings/requirements-section.jsx'
import { SaveError } from '#app/components/settings/save-error.jsx'
import { Wordmark } from '#app/components/settings/wordmark.jsx'
import { useFormAction } from '#app/hooks/use-form-action.js'
import { paths } from '#app/navigation/paths.js'
import { getServerFormValues, serverSchema } from '#app/settings/server-schema.js'
import { saveServer, selectActiveServerId } from '#app/store/servers.js'
import { spacing } from '#app/styles/metrics.js'

export function OnboardingPage () {
  const dispatch = useDispatch()
  const activeServerId = useSelector(selectActiveServerId)
  const form = useForm({
    resolver: zodResolver(serverSchema),
    defaultValues: getServerFormValues({ name: 'Home server' })
  })
  const detection = useFormAction(form, detectServer)

  const setup = useFormAction(form, async (fields) => {
    const detectedServer = await detection.run(fields)
    if (detectedServer) await dispatch(saveServer({ ...fields, kind: detectedServer.kind }))
  })

  if (activeServerId) return <Navigate replace to={paths.recordings} />

  return (
    <SafeAreaView role='main' edges={['bottom']} style={styles.page}>
      <FormScrollView>
        <Wordmark />
        <RequirementsSection />
        <ConnectionFields
          form={form}
          connectionError={detection.error}
          onSubmit={setup.handleSubmit}
        />
        <SaveError error={setup.error} />
        <View style={styles.actions}>
          <Button
            variant='primary'
            label='Test'
            loading={setup.isPending}
            onPress={setup.handleSubmit}
          />
        </View>
      </FormScrollView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  actions: { flexGrow: 1, justifyContent: 'flex-end', marginTop: spacing.sm }
})
