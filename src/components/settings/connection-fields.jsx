import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { isIpAddress, parseAddress } from '#app/settings/addresses.js'
import { spacing } from '#app/styles/metrics.js'

const LOGIN_ERROR_CODES = ['unauthorized', 'too_many_requests']
const MIN_HOST_WIDTH = 140
const PORT_WIDTH = 88

/**
 * The fields of `createConnectionSchema`. `connectionError`, the ApiError of a failed test, is
 * shown at the fields that can correct it.
 */
export function ConnectionFields ({ form, connectionError, onSubmit }) {
  const { control, getValues, setFocus, setValue } = form
  const { errors } = useFormState({ control })
  const { fontScale } = useWindowDimensions()
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)

  const isLoginError = LOGIN_ERROR_CODES.includes(connectionError?.code)
  const loginMessage = isLoginError ? connectionError.message : undefined
  const addressMessage = isLoginError ? undefined : connectionError?.message
  const sharedProps = {
    control,
    autoCapitalize: 'none',
    enterKeyHint: 'next',
    submitBehavior: 'submit'
  }

  function normalizeAddress () {
    const address = parseAddress(getValues('host'))
    if (!address) return
    const options = { shouldDirty: true, shouldValidate: true }
    if (address.host !== getValues('host')) setValue('host', address.host, options)
    if (address.port) setValue('port', String(address.port), options)
  }

  return (
    <View style={styles.fields}>
      <View style={styles.group}>
        <View style={styles.address}>
          <FormTextField
            {...sharedProps}
            hidesError
            name='host'
            label='Host'
            placeholder='Name or IP address'
            inputMode='url'
            invalid={Boolean(addressMessage)}
            onBlur={normalizeAddress}
            onSubmitEditing={() => setFocus('port')}
            style={{ flexGrow: 1, width: MIN_HOST_WIDTH * fontScale }}
          />
          <FormTextField
            {...sharedProps}
            hidesError
            name='port'
            label='Port'
            inputMode='numeric'
            invalid={Boolean(addressMessage)}
            onSubmitEditing={() => setFocus('username')}
            style={{ width: PORT_WIDTH * fontScale }}
          />
        </View>
        <InlineMessage message={errors.host?.message ?? addressMessage} />
        <InlineMessage message={errors.port?.message} />
        {connectionError?.code === 'unreachable' && !isIpAddress(getValues('host')) && (
          <InlineMessage severity='info' message='If the name is right, try its IP address' />
        )}
      </View>
      <FormTextField
        {...sharedProps}
        name='username'
        label='Username (optional)'
        autoComplete='username'
        invalid={isLoginError}
        onSubmitEditing={() => setFocus('password')}
      />
      <View style={styles.group}>
        <FormTextField
          control={control}
          name='password'
          label='Password (optional)'
          autoCapitalize='none'
          autoComplete='current-password'
          secureTextEntry={!isPasswordVisible}
          invalid={isLoginError}
          onSubmitEditing={onSubmit}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              size={20}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              style={styles.visibilityButton}
            />
          }
        />
        <InlineMessage message={loginMessage} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  group: { gap: 6 },
  address: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Overlaps the border, so that this field is as tall as the others.
  visibilityButton: { marginVertical: -1 }
})
