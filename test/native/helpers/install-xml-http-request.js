// axios looks for the global XMLHttpRequest when it loads, so import this file before it.
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest'

global.XMLHttpRequest = XMLHttpRequest
