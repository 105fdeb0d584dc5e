import { createRoot } from 'react-dom/client'

import { AppFrame } from '#app/components/layout/app-frame.jsx'
import { ControlPage } from './control-page.jsx'

createRoot(document.getElementById('root')).render(<AppFrame><ControlPage /></AppFrame>)
