const TABLE = `
ABV=above; AOA=at or above; AOB=at or below; BLO,BLW=below; BTN,BTWN=between; SFC=surface; AGL=above the ground; MSL=above sea level
LGT,LGHT,LT=light; MOD,MDT=moderate; SEV,SVR=severe; EXTRM=extreme; HVY=heavy; TRC=trace; NEG,NIL=none; SMTH=smooth
OCNL,OCNLY,ONCL=occasional; CONS,CONT,CON=continuous; INTMT=intermittent; FRQ,FQT=frequent; ISOL,ISOLD,ISO=isolated; NMRS=numerous
EMBD=embedded; WDSPRD=widespread; DMSHG=diminishing; DVLPG=developing; INTSF,INTSFYG=intensifying; WKN,WKNG=weakening
TURB,TB=turbulence; CAT=clear-air turbulence; MTW=mountain wave; LLWS=low-level wind shear; WS,WNDSHR=wind shear
ICG,ICGIC=icing; ICGICIP=icing in cloud and precipitation; MX,MXD,MIX=mixed; RME=rime; CLR=clear; SKC=sky clear
FRZLVL,FZLVL,FZL=freezing level; JTST=jet stream; UDDF,UDDFS=updrafts and downdrafts; STG=strong; LVL=level
TS,TSTM,TSTMS=thunderstorms; TSRA=thunderstorms with rain; CB=cumulonimbus; TCU=towering cumulus; LTG=lightning
RA=rain; SN=snow; DZ=drizzle; SH,SHRA=showers; SHSN=snow showers; FZRA=freezing rain; FZDZ=freezing drizzle; GR=hail
FG=fog; FZFG=freezing fog; BR=mist; HZ=haze; DU=dust; FU=smoke; BLDU=blowing dust; BLSN=blowing snow; PCPN=precipitation
CIG,CIGS=ceiling; VIS=visibility; FV=flight visibility; CLD,CLDS=cloud; LYR,LYRS=layer; WX=weather; WND,WNDS=wind
FEW=few; SCT=scattered; BKN=broken; OVC=overcast; IMC=in cloud or low visibility; VMC=visual conditions; UNKN=unknown
MTN=mountain; MTNS=mountains; OBSC=obscured; VC,VCNTY=nearby; OVR=over; ARND=around; THRU=through; BYD=beyond
DURC,DURGC=during climb; DURD,DURGD=during descent; DEP=departure; APCH=approach; RWY,RY=runway; FLT=flight
ACFT=aircraft; MULT=multiple; RPTD,RPRT,RPRTD=reported; EST=estimated; DEV=deviated; FIS=field in sight; MINS=minimums
CONDS=conditions; CONTG=continuing; IMPR,IMPRG,IMPRV,IMPVG=improving; EXP,EXPD,EXPCD=expected; POSS,PSBL=possible; ASSOCD=associated
MOV,MOVG=moving; LTL=little; STNR=stationary; FCST=forecast; OBS=observed; ADDN=additional; CSTL=coastal; WTRS=waters
NTH=north; STH=south; HV=have; UPDT,UPDTS=updates; AFT=after; PTCHY=patchy; SQL=squall-line; DIAM=diameter
IMPRD=improved; LTLCG=little change; PD=period; DSIPTG=dissipating; CNVTV=convective; INFO=information
WV=wave; ACT=activity; ENDG=ending; SPRDG=spreading; MNLY=mainly; INVOF,VCY=near; FM=from; LCL=local; FPM=ft a minute
CHG=change; INCR=increase; INCRG=increasing; DCR=decrease; DCRG=decreasing; COVG=coverage; INTST=intensity; AVBL=available
MSTLY=mostly; LOCLY=locally; WDLY=widely; VSBL=visible; ACRS=across; GST,GTS=gusts; SGFNT=significant; OBSCN=obscuration
NEWD=northeastward; EWD=eastward; SEWD=southeastward; TPS=tops; BA=braking action; LDG=landing; OAT=outside air temperature
`;
/** The plain words for weather shorthand. */
export const WORDS = new Map(
  TABLE.trim()
    .split(/[;\n]\s*/)
    .flatMap((row) => {
      const [shorts = '', meaning = ''] = row.split('=');
      return shorts.split(',').map((short) => [short, meaning] as const);
    })
);
