/** Reads rows of the form `SHORT,OTHER=meaning`, parted by semicolons or line ends. */
const tableOf = (rows: string): Map<string, string> =>
  new Map(
    rows
      .trim()
      .split(/[;\n]\s*/)
      .flatMap((row) => {
        const [shorts = '', meaning = ''] = row.split('=');
        return shorts.split(',').map((short) => [short, meaning] as const);
      })
  );

/**
 * FAA and ICAO contractions. Those that a private pilot says aloud, such as VOR, PAPI and CTAF,
 * are left out, and so stay as they are.
 */
export const CONTRACTIONS = tableOf(`
AAF=Army airfield; AAL=above airport level; ABM=abeam; ABN=airport beacon; ABT=about; ABV=above
ACC=area control center; ACAS=collision avoidance system; ACFT=aircraft; ACR=air carrier; ACT=activity
ACTV=active; ACTVT=activate; AD=airport; ADDN=additional; ADG=airplane design group; ADJ=adjacent
ADZ=advised; ADZD=advised; AFB=Air Force Base; AFIS=airport flight information service; AFLD=airfield
METRE=meter; METRES=meters; CENTRE=center; CENTRED=centered; CENTRELINE=centerline; COLOUR=color
MANOEUVRING=maneuvering; AUTHORISED=authorized; CANCELLED=canceled; LITRES=liters; LICENCE=license
AFT=after; AG=agricultural; AGN=aircraft group; GTR=greater; MTOM=maximum takeoff mass; RD=road
 AGL=above ground;  AIP=Aeronautical Information Publication
AIRAC=scheduled; ALS=approach lights; ALSF=approach lights with sequenced flashers; ALT=altitude
ALTM=altimeter; ALTN=alternate; ALTRV=altitude reservation; ALTRVS=altitude reservations
ALZ=assault landing zone; AMD=amend; AMDT=amendment; AMSL=above sea level; ANG=Air National Guard
AOA=at or above; AOB=at or below; AP,ARPT=airport; APCH=approach; APN=apron; APP=approach control
APRX,APPROX=approximately; ARFF=rescue and firefighting; ARP=airport reference point; ARR=arrival
ARST=arresting; ARTCC=Center; ASDA=accelerate-stop distance; ASPH=asphalt; ASR=surveillance radar
ATCT=control tower; ATS=air traffic services; ATZ=airport traffic zone; AUTH=authorized; AUTO=automatic
AVBL,AVLB=available; AVGAS=avgas; AWY=airway; AWYS=airways; AZM=azimuth
BA=braking action; BASH=bird strike hazard; BCN=beacon; BCST=broadcast; BDRY=boundary; BLDG=building
BLDGS=buildings; BLW=below; BRG=bearing; BTN,BTWN=between
CAA=civil aviation authority; CAT=category; CATS=categories; CDN=coordination; CHG=change; CIV=civil
CL=centerline; CLBR=calibration; CLNC=clearance; CLR=clear; CLSD=closed; CMPL=completed; CMSN=commission
CNL=cancelled; COM,COMM=communications; CONC=concrete; COND=condition; CONS=continuously
CONST=construction; COORD=coordinates; COP=changeover point; COPTER=helicopter
CPDLC=controller-pilot data link; CRFI=runway friction index; CTA=control area; CTC=contact
CTL=control; CTN=caution; CTR=control zone; CW=clockwise; CWY=clearway; IFPS=flight plan processing
DA=decision altitude; DAIP=the military aeronautical information portal; DCT=direct; DEG=degrees
DEP=departure; DER=the departure end of the runway; DEST=destination; DH=decision height; DIST=distance
DLA=delay; DLY=daily; DOD=Department of Defense; DOM=domestic; DP=departure procedure; DRG=during
DSN=military phone; DSPLCD=displaced; DTHR=displaced threshold; DVA=diverse vector area; DVOR=VOR
DW=dual-wheel; DZ=drop zone
EB=eastbound; EFF=effective; ELEV=elevation; EMAS=arresting bed; EMERG=emergency; ENG=engine
ENR,ENRT=en route; EQPT,EQUIP=equipment; EST=estimated; EXC=except; EXER=exercise; EXP=expect
FAC=facility; FAF=final approach fix; FATO=helicopter approach and takeoff area; FICON=field condition:
FIR=flight information region;  FLD=field; FLG=flashing; FLT=flight; FLTS=flights
FLTCK=flight check; FLW=following; FM=from; FNA=final approach; FOD=debris; FPL=flight plan
FPM=feet per minute; FREQ=frequency; FRNG=firing; FRZ=flight restricted zone; FSS=Flight Service; FT=ft
GA=general aviation; GBAS=ground-based GPS augmentation; GCA=ground-controlled approach; GEN=general
GLD=glider; GND=ground; GNSS=satellite navigation; GOVT=government; GP=glide path; GRVL=gravel; GS=glide slope
HAA=height above airport; HAT=height above touchdown; HAZ=hazard; HDG=heading; HEL=helicopter; HGT=height
HIRL=high-intensity runway lights; HJ=sunrise to sunset; HLDG=holding; HN=sunset to sunrise
HOL=holidays; HOSP=hospital; HR,HRS=hours; HUD=head-up display; HVY=heavy; H24=all day
IAC=instrument approach chart; IAF=initial approach fix; IAP=instrument approach; IAW=in accordance with
ID,IDENT=identifier; IM=inner marker; INBD=inbound; INCL=including; INFO=information; INOP=inoperative
INSTL=installed; INSTR=instrument; INT=intersection; INTL=international; INTST=intensity
KHZ=kHz; KIAS=knots indicated; KM=km; KT,KTS=knots
LAHSO=land and hold short operations; LAT=latitude; LB,LBS=lb; LCL=local; LCTD=located
LDA=landing distance; LDG=landing; LEN=length; LGT=light; LGTD=lighted; LGTS=lights
LIRL=low-intensity runway lights; LLWAS=wind shear alert system; LLZ,LOC=localizer
LNAV=LNAV (lateral guidance); LOM=outer compass locator; LTA=letter to airmen; LTD=limited; LVL=level
LVP=low-visibility procedures; LZ=landing zone
MAA=maximum authorized altitude; MAG=magnetic; MAINT=maintenance; MALS=medium-intensity approach lights
MALSF=medium-intensity approach lights with sequenced flashers
MALSR=medium-intensity approach lights with alignment lights; MAPT=missed approach point; MAX=maximum
MBST=microburst; MCA=minimum crossing altitude; MCAS=Marine Corps Air Station; MDA=minimum descent altitude
MDAS=minimum descent altitudes; MEA=minimum en route altitude; MEML=memorial
MGMT=management; MHZ=MHz; MIL=military; MIN=minimum; MINS=minimums; MIRL=medium-intensity runway lights
MM=middle marker; MNM=minimum; MNT=monitor; MOCA=minimum obstruction clearance altitude; MOV=movement
MRA=minimum reception altitude; MSA=minimum safe altitude; MSG=message; MSL=above sea level
MSSR,SSR=secondary radar; MTOW=maximum takeoff weight; MUNI=municipal
NA=not authorized; NAV=navigation; NAVAID=navaid; NB=northbound; NGT=night; NM=nm; NML=normal
NMR=nm radius; NOPT=no procedure turn; NR=number; NTL=national
OBS=observed; OBSC=obscured; OBST,OBSTN=obstacle; OCA=obstacle clearance altitude
OCH=obstacle clearance height; ODALS=omnidirectional approach lights; ODP=obstacle departure procedure
OM=outer marker; OPN=open; OPR=operator; OPS=operations; ORIG=original; OTS=out of service
OUBD=outbound; OVHD=overhead
PAR=precision approach radar; PARL=parallel; PAX=passenger; PBN=performance-based navigation
PCL=pilot-controlled lighting; PCN=pavement strength number; PCT=percent; PERM=permanent
PJE=parachute jumping; PLN=plan; PN=prior notice; PPR=prior permission; PRI=primary; PRKG=parking
PRM=precision runway monitor; PROC=procedure; PSN=position; PSR=primary radar; PT=procedure turn
PTN=portion; PUB=published; PWR=power; QTRLY=quarterly
RAI,RAIL=runway alignment indicator; RAPCON=radar approach control; RCL=runway centerline
RCLL=runway centerline lights; RCO=remote radio outlet; RDL=radial; RDO=radio; REC=receiver
REDL=runway edge lights; REF=refer to; REIL=runway end identifier lights; RENL=runway end lights
REP=reporting; REQ=request; RERTE=reroute; RERTES=reroutes; RFFS=rescue and firefighting service
RGNL,RGL=regional; RLLS=runway lead-in lights; RMK=remark; RNP=required navigation performance
RPA=remotely piloted aircraft; RPAS=drones; RQMNTS=requirements; RQRD=required; RSC=surface condition of runway
RSTD=restricted; RTE=route; RTHL=runway threshold lights; RTZL=touchdown zone lights; RUNUP=run-up
RVR=runway visual range; RVRM=midpoint runway visual range; RVRR=rollout runway visual range
RVRT=touchdown runway visual range; RWY,RY=runway; RWYS=runways; RWYCC=runway condition code
SAR=search and rescue; SB=southbound; SER,SVC=service; SVCS=services; SFC=surface
SFL=sequenced flashing lights; SFRA=special flight rules area; SID=standard instrument departure
SIMUL=simultaneous; SIWL=single-wheel-load; SKED=scheduled; SM=sm; SMR=surface movement radar; SN=snow
SR=sunrise; SS=sunset; STAR=standard arrival; STD=standard; STN=station; STNR=stationary
SUAS=small drones; SUP=supplement; SVFR=special VFR; SWY=stopway
TAA=terminal arrival area; TAR=terminal radar; TAX=taxiing; TCH=threshold crossing height
TDZ=touchdown zone; TDZE=touchdown zone elevation; TEL=telephone; TEMPO=temporarily; TFC=traffic
TGL=touch-and-go landings; THR,THLD,THOLD=threshold; THRU=through; TIL=until; TKOF=takeoff
TLOF=helicopter touchdown area; TMA=terminal control area; TODA=takeoff distance; TORA=takeoff run
TOS=traffic orientation scheme; TRACON=approach control; TRG,TRNG=training; TWR=tower; TWY,TXY=taxiway
TWYS=taxiways; TXL=taxilane
UAS=drones; UAV=drone; UFN=until further notice; UNAVBL=unavailable; UNL=unlimited; UNLGTD=unlighted
UNMON=unmonitored; UNREL=unreliable; UNSKED=unscheduled; USC=U.S. Code
VCOA=visual climb over the airport; VCY,VCNTY=vicinity; VDF=direction finder; VDA=vertical descent angle; VDP=visual descent point
VFP=visual flight procedure; VGSI=visual glide slope indicator; VIS=visibility; VMC=visual conditions
VNAV=VNAV (vertical guidance); VOT=VOR test signal
WB=westbound; WDI=wind direction indicator; WEF=with effect from; WI=within; WID=wide
WIE=with immediate effect; WIP=work in progress; WKDAYS=weekdays; WKEND=weekend; WO=without
WS=wind shear; WX=weather; XNG=crossing
EXT=extension;  POC=point of contact; CARF=central altitude reservation function
ZAB=Albuquerque Center; ZAN=Anchorage Center; ZAU=Chicago Center; ZBW=Boston Center; ZDC=Washington Center
ZDV=Denver Center; ZFW=Fort Worth Center; ZHU=Houston Center; ZID=Indianapolis Center; ZJX=Jacksonville Center
ZKC=Kansas City Center; ZLA=Los Angeles Center; ZLC=Salt Lake Center; ZMA=Miami Center; ZME=Memphis Center
ZMP=Minneapolis Center; ZNY=New York Center; ZOA=Oakland Center; ZOB=Cleveland Center; ZSE=Seattle Center
ZTL=Atlanta Center
NE=northeast; NW=northwest; SE=southeast; SW=southwest; NNE=north-northeast; ENE=east-northeast
ESE=east-southeast; SSE=south-southeast; SSW=south-southwest; WSW=west-southwest; WNW=west-northwest
NNW=north-northwest
MON=Monday; TUE=Tuesday; WED=Wednesday; THU=Thursday; FRI=Friday; SAT=Saturday; SUN=Sunday
JAN=January; FEB=February; MAR=March; APR=April; JUN=June; JUL=July; AUG=August; SEP,SEPT=September
OCT=October; NOV=November; DEC=December
`);

/** Runs of words whose meaning is not that of each word in turn. */
export const PHRASES = tableOf(`
U/S=out of service; A/G=air-to-ground; O/R=on request; A/C=aircraft; H/P=heliport; W/O=without; W/I=within
N/A=not available; AD AP=airport; AERODROME AERODROME=aerodrome; AIRSPACE AIRSPACE=airspace
NOT MNT=not monitored; NOT STD=nonstandard; NON STD=nonstandard; NON SKED=unscheduled; NOT LGTD=not lighted
FIXED BASE OPR=FBO; CLR DELIVERY,CLNC DEL=clearance delivery; REMOTE TRANS/REC=remote transmitter and receiver
REMOTE COM OUTLET=remote radio outlet; GND COM OUTLET=ground radio outlet; REMOTE COM A/G=remote air-to-ground radio
RWY END ID LGT=runway end identifier lights; RAI LGT=runway alignment lights; SEQUENCED FLG LGT=sequenced flashing lights
APCH END RWY=the approach end of runway; DEP END RWY=the departure end of runway; HLDG PSN=holding position
EXC TAX,EXC FOR TAX=except for taxiing; EXC XNG=except for crossing; EXC PPR=except with prior permission
TO LDG=to landings; TO TKOF=to takeoffs; TO LDG AND TKOF=to landings and takeoffs; TO HEL=to helicopters
EXC HEL=except helicopters; ACFT WINGSPAN MORE THAN=aircraft with a wingspan over
ACFT WINGSPAN LESS THAN=aircraft with a wingspan under; TAIL HGT MORE THAN=tail height over
WI AN AREA DEFINED AS=within an area defined as; AVOIDANCE ADZ=avoidance advised; WX REP=weather reporting
AUTOMATED WX BCST SYSTEM=automated weather broadcast; OBS AT=observed at; OUT OF SER=out of service
WILL ACT=will be active; OB LIGHTS,OBST LGT=obstacle lights; OB LIGHT=obstacle light; ALSF-1,ALSF-2=approach lights with sequenced flashers
 PRIVACY ACT=Privacy Act
ACT MIGRATORY=activity, migratory; PJE ACT=parachute jumping; UAS ACT=drone activity
SHALL FLW=shall follow; MUST FLW=must follow; LOM NDB=outer compass locator NDB
LOC BC=localizer back course; TRAVERSE WAY=road or railway; FT LAUDERDALE,FORT LAUDERDALE=Fort Lauderdale
TWY ALL LGT,ALL TWY LGT=all taxiway lights; RWY ALL LGT,ALL RWY LGT=all runway lights
LGT OUT=lights-out; ALL CATS,FOR ALL CATS=for all aircraft categories; DECLARED DIST=declared distances
MBST/WS=microburst and wind shear; LOC TYPE DIRECTIONAL AID=localizer-type directional aid
WID AREA=wide-area; LNAV/VNAV=LNAV/VNAV (lateral and vertical guidance); BARO-VNAV=barometric vertical guidance
LPV=LPV (vertical guidance); S-ILS=straight-in ILS; S-LOC=straight-in localizer; ILS OR LOC=ILS or localizer
AIP SUP=AIP supplement; AIP AMDT=AIP amendment; AIRAC AIP AMDT=scheduled AIP amendment; AIRAC AIP SUP=scheduled AIP supplement
REF AIP=see the Aeronautical Information Publication; REF TO=refer to; FLT LVL=flight level; MNM FLT LVL=minimum flight level
STNR ALT RESERVATION=stationary altitude reservation; IN FLT=in flight; US MILITARY=U.S. military
CHANGE ALT=change altitude; ALT MINS,ALTN MINS=alternate minimums; UNITED STATES=United States
ALL SFC=all surfaces; APRON ALL=all aprons; TWY ALL,ALL TWY=all taxiways; RWY ALL,ALL RWY=all runways
MSSR RADAR,SSR RADAR=secondary radar; EN-ROUTE,EN ROUTE=en route; SA CAT=special-authorization category
US DOD=U.S. Department of Defense; SUAS ACTIVITY=small drone activity; UAS FLT=drone flight
UAS OPS=drone operations; UAS OPERATIONS=drone operations; UAS ACTIVITY=drone activity; PERSIAN GULF=Persian Gulf
MET SER,MET SVC=weather service; MET INFO=weather information; MET OFFICE=weather office
TEMP CRANE,TEMPO CRANE=temporary crane; TEMPO OBST=temporary obstacle; TEMPO RESTRICTED AREA=temporary restricted area
TEMPO DANGER AREA=temporary danger area; TEMPO SEGREGATED AREA=temporary segregated area
PRIOR COORD=prior coordination; COORD WITH=coordinate with; WILL OPR=will operate; NOT OPR=not operating
OPR HR,OPR HRS,HR OF OPS,HR OF OPR=operating hours; ACFT OPR=aircraft operating; TO OPR=to operate
AD OPR HR,AD OPR HRS=airport operating hours; AS FLW=as follows
HR OF SER=hours of service; AD OPR=airport operator; SAT PHONE=satellite phone; ON REQ=on request
FD OR AP=flight director or autopilot; OPR UNDER=operating under; OPR WI=operating within; OPR IN=operating in
REF AIC,SEE AIC=see aeronautical information circular; UAS DRONE=drone; ROZ=restricted operations zone
NOT REP=not reported; SNOCLO=closed by snow; HEMS=air ambulance helicopters; GLD WI=gliders within; GND CON=ground control; NA ALL CATS=not authorized for any aircraft category
ALL TOS=all traffic orientation schemes
GULF OF MEXICO=Gulf of Mexico; FORT WORTH=Fort Worth; NEW YORK=New York; LAS VEGAS=Las Vegas
LOS ANGELES=Los Angeles; SAN ANTONIO=San Antonio; SAN DIEGO=San Diego
FEDERAL AVIATION ADMINISTRATION=Federal Aviation Administration
`);
