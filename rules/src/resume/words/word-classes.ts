/** Sets of words that patterns share. A phrase names one as `@make`. */
export const WORD_CLASSES = {
  '@make': `build rebuild create design redesign develop write rewrite author draft define establish
    introduce implement set launch start found produce devise craft institute pioneer initiate
    formalize roll put stand draw make prepare deliver ship deploy add construct assemble shape
    formulate compile publish overhaul revamp refresh rework instigate conceive originate`,
  '@run': `run lead own manage drive head direct oversee conduct coordinate organize chair host hold
    facilitate spearhead orchestrate handle perform execute carry steer operate maintain administer
    convene undertake do responsible accountable champion plan complete supervise govern`,
  '@cut': `cut reduce lower shorten halve decrease trim slash shrink drop eliminate remove save
    minimize shave compress curb prevent stop end`,
  '@raise': `raise increase improve grow lift boost double triple quadruple expand accelerate speed
    strengthen enhance maximize optimize scale`,
  '@verb': `work use act serve help assist support report provide ensure keep get give take bring
    turn meet talk speak tell show teach train coach mentor hire recruit interview review analyze
    present negotiate decide choose prioritize rank partner collaborate liaise advise brief track
    monitor test fix resolve respond answer sell win find identify investigate research document
    explain persuade convince align agree approve assess evaluate measure model forecast automate
    map mediate settle guide onboard translate triage split read sit look spend pitch edit audit
    sketch prototype architect secure let shut balance engage communicate delegate contribute
    watch visit ask walk go listen observe shadow survey spot flag pick score call`,
  '@leader': `executive exec vp svp evp director ceo cfo cto coo cmo cpo cio ciso cro chro chief
    president founder cofounder board leadership management leader head trustee governor minister
    dean suite slt elt committee council councillor investor sponsor commissioner secretary
    superintendent provost chancellor principal md gm owners steerco official senator`,
  '@party': `stakeholder client customer partner department division function team group unit office
    legal finance sales marketing engineering product operations ops compliance hr procurement
    regulator agency vendor supplier union manager leads clinician consultants faculty region site
    squad party side organization school hospital authority funder donor community resident parent
    doctor physician surgeon landlord counterpart peer account ministry borough trust branch`,
  '@staff': `engineer developer dev analyst designer scientist researcher manager pm people person
    staff employee reports member specialist associate coordinator consultant agent rep writer
    representative technician nurse teacher accountant marketer recruiter contractor freelancer
    volunteer assistant officer supervisor leads tester editor colleague teammate peer sre fte
    operator clerk worker administrator planner buyer auditor adviser advisor lawyer paralegal
    solicitor attorney architect programmer producer copywriter salespeople sdr ae csm executives
    caseworker therapist pharmacist instructor tutor personnel professionals headcount ic
    strategist economist statistician actuary journalist reporter soldier cashier barista directors
    controller bookkeeper underwriter librarian clinician driver picker handler illustrator owners`,
  '@junior': `junior intern graduate grad apprentice trainee newcomer starter joiner hires mentee
    student postdoc undergraduate fellow recruits novice protege successor newbie changer beginner`,
  '@team': `team squad crew group department unit pod tribe org division function staff workforce
    chapter platoon shift practice studio desk lab office branch organization`,
  '@role': `manager engineer developer analyst designer scientist director lead head officer owner
    consultant specialist coordinator associate assistant intern architect researcher president vp
    founder cofounder ceo cto cfo coo cmo ciso executive administrator supervisor teacher nurse
    accountant recruiter writer editor representative advisor adviser partner strategist marketer
    technician lecturer professor producer planner buyer controller auditor counsel programmer
    sre pm trainee apprentice agent clerk tester master coach fellow chief volunteer freelancer
    copywriter journalist reporter solicitor lawyer paralegal economist statistician tutor cashier
    barista receptionist librarian registrar pharmacist contractor generalist underwriter boss
    leader instructor trainer actuary captain sdet mentor`,
  '@system': `system service platform architecture api pipeline backend microservice infrastructure
    database datastore schema engine gateway queue cluster monolith warehouse lakehouse store bus
    ledger cache broker scheduler layer mesh topology storage stack sdk protocol middleware server`,
  '@project': `project program initiative migration rollout implementation transformation upgrade
    integration relocation move replacement transition workstream cutover deployment delivery
    rebuild redesign refurbishment construction expansion overhaul replatform consolidation merger
    modernization conversion installation renovation opening rewrite switch switchover engagement`,
  '@process': `process workflow procedure handoff handover intake approval step routine sop checklist
    paperwork operations onboarding invoicing reconciliation reporting scheduling billing close
    entry fulfillment fulfilment admin routing signoff payroll filing`,
  '@data': `data dataset metric kpi funnel cohort retention churn usage trend log record transaction
    numbers figures result response event rows statistics telemetry clickstream conversion traffic
    behavior orders ticket claims pattern history attendance performance sales spend scores`,
  '@user': `user customer client shopper buyer patient participant subscriber consumer resident
    policyholder visitor reader player learner rider driver merchant seller passenger guest tenant
    citizen member parent teacher student nurse clinician doctor farmer prospect admins caregiver
    carer dispatcher operator traveler traveller respondent owners claimant applicants household
    viewer listener donor courier commuter renter diner pupil seniors family flier broker pharmacist accountants businesses`,
  '@count': `two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
    hundred thousand million billion dozen half`,
  '@determiner': `a an the my our their his her its this these those each every all both any some`,
  '@preposition': `to for with without in on at by from into onto across through over under about
    between among against during after before within via per as than around alongside behind using
    toward towards including throughout ahead until since`,
  '@joiner': `and or but that which who whom whose while when where so because then if nor plus`,
} as const;

export type WordClass = keyof typeof WORD_CLASSES;
