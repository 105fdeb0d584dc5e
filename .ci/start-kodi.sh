#!/usr/bin/env bash
# Starts Kodi and Samba in a network namespace that has only loopback, runs COMMAND there, and
# stops them. Requires root.
#
#   .ci/start-kodi.sh npm run test:kodi
#
# COMMAND receives the KODI_* variables that test/kodi/helpers/environment.js reads.
set -euo pipefail

: "${1:?usage: start-kodi.sh COMMAND [ARGUMENT...]}"
if [[ $1 != --inside-namespace ]]; then
  exec unshare --net "$0" --inside-namespace "$@"
fi
shift

work_directory=$(mktemp -d)
process_ids=()

export KODI_HOST=127.0.0.1 KODI_PORT=8080 KODI_USERNAME=kodi KODI_PASSWORD=$SRANDOM
export KODI_SHARE_DIRECTORY=$work_directory/share KODI_SHARE_UNC_PATH='\\127.0.0.1\tv'

wait_until() {
  local timeout_seconds=$1 deadline=$((SECONDS + $1))
  shift
  until "$@" >/dev/null 2>&1; do
    if ((SECONDS >= deadline)); then
      echo "timeout after $timeout_seconds s: $*" >&2
      return 1
    fi
    sleep 0.1
  done
}

# Each process leads its own process group, so that its children stop with it.
start_process() {
  local log_name=$1
  shift
  setsid "$@" </dev/null >"$work_directory/$log_name.log" 2>&1 &
  process_ids=("$!" "${process_ids[@]}")
}

has_exited() { ! kill -0 "$1"; }

stop_processes() {
  local exit_code=$? process_id kodi_log=$work_directory/home/.kodi/temp/kodi.log
  if ((exit_code != 0)) && [[ -f $kodi_log ]]; then tail -n 40 "$kodi_log" >&2; fi
  for process_id in "${process_ids[@]}"; do
    kill -TERM -- "-$process_id" 2>/dev/null || continue
    wait_until 10 has_exited "$process_id" || kill -KILL -- "-$process_id"
  done
  rm -rf "$work_directory"
}

start_samba() {
  local state_directory=$work_directory/samba
  mkdir "$state_directory" "$KODI_SHARE_DIRECTORY"
  chmod 755 "$work_directory" "$KODI_SHARE_DIRECTORY"
  cat >"$state_directory/smb.conf" <<CONFIG
[global]
interfaces = 127.0.0.1
disable netbios = yes
map to guest = Bad User
load printers = no
lock directory = $state_directory
state directory = $state_directory
cache directory = $state_directory
private dir = $state_directory
pid directory = $state_directory
ncalrpc dir = $state_directory
[tv]
path = $KODI_SHARE_DIRECTORY
guest ok = yes
CONFIG
  start_process samba \
    smbd --foreground --no-process-group -s "$state_directory/smb.conf" -l "$state_directory"
}

# The null sink of PulseAudio consumes samples in real time, which keeps Kodi's clock even.
start_audio() {
  start_process pulseaudio env -i HOME="$work_directory/home" \
    PULSE_RUNTIME_PATH="$work_directory/pulse" \
    pulseaudio -n --exit-idle-time=-1 --disable-shm --use-pid-file=no -L module-null-sink \
    -L "module-native-protocol-unix socket=$work_directory/pulse.socket"
  wait_until 30 test -S "$work_directory/pulse.socket"
}

read_display_number() { grep -E '^[0-9]+$' "$work_directory/xvfb.log"; }

start_display() {
  start_process xvfb Xvfb -displayfd 1 -screen 0 640x360x24 -nolisten tcp
  wait_until 30 read_display_number
}

write_kodi_settings() {
  mkdir -p "$work_directory/home/.kodi/userdata"
  cat >"$work_directory/home/.kodi/userdata/guisettings.xml" <<CONFIG
<settings version="2">
  <setting id="services.webserver">true</setting>
  <setting id="services.webserverport">$KODI_PORT</setting>
  <setting id="services.webserverauthentication">true</setting>
  <setting id="services.webserverusername">$KODI_USERNAME</setting>
  <setting id="services.webserverpassword">$KODI_PASSWORD</setting>
  <setting id="services.zeroconf">false</setting>
  <setting id="services.wsdiscovery">false</setting>
  <setting id="general.addonupdates">2</setting>
  <setting id="screensaver.mode"></setting>
  <setting id="audiooutput.guisoundmode">0</setting>
  <resolutions/>
</settings>
CONFIG
}

# An add-on that Kodi has not seen before opens a prompt at start, so the copy omits optional ones.
copy_kodi_data() {
  local entry
  mkdir -p "$work_directory/data/addons" "$work_directory/binary-addons"
  for entry in /usr/share/kodi/* /usr/share/kodi/addons/*; do
    case ${entry##*/} in
      resource.language.en_gb) ;;
      addons | pvr.* | repository.* | resource.language.* | service.xbmc.versioncheck) continue ;;
    esac
    # Debian's package links to files of packages that it only recommends.
    cp -rL "$entry" "$work_directory/data/${entry#/usr/share/kodi/}" 2>/dev/null || true
  done
}

is_home_window_open() {
  curl -sf --noproxy '*' -m 3 -u "$KODI_USERNAME:$KODI_PASSWORD" "$KODI_HOST:$KODI_PORT/jsonrpc" \
    --json '{"jsonrpc":"2.0","id":1,"method":"GUI.GetProperties","params":[["currentwindow"]]}' |
    grep -q '"id":10000'
}

start_kodi() {
  copy_kodi_data
  start_process kodi env -i PATH=/usr/bin:/bin LANG=C.UTF-8 HOME="$work_directory/home" \
    KODI_HOME="$work_directory/data" KODI_BINADDON_PATH="$work_directory/binary-addons" \
    DISPLAY=":$(read_display_number)" LIBGL_ALWAYS_SOFTWARE=1 \
    KODI_AE_SINK=PULSE PULSE_SERVER="unix:$work_directory/pulse.socket" \
    /usr/lib/*/kodi/kodi.bin --windowing=x11
  wait_until 120 is_home_window_open
}

trap stop_processes EXIT
ip link set lo up
# Kodi starts its web server only if an interface has a non-zero MAC address. Both ends stay down.
ip link add veth0 type veth peer name veth1

write_kodi_settings
start_samba
start_audio
start_display
start_kodi
"$@"
