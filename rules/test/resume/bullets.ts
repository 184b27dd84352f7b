/** Bullets that show a skill, most without naming it. Each is Strong in a current job. */
export const SHOWN: Record<string, string> = {
  'stakeholder-management': `Got five VPs to agree on one launch date
    Served as the link between clinical staff, IT and the trust's executives for a 14-site records change
    Partnered with Sales, Legal and Finance leaders to define requirements for 3 billing releases
    Sent a Friday note to twelve department heads so that none was surprised by the cutover
    Reconciled the demands of four regional directors into a single quarterly plan
    Held monthly reviews with our six largest clients and reset their timelines when scope grew`,
  influence: `Secured executive support for a $2M rebuild that had been refused twice
    Turned three sceptical team leads into advocates of the new release model
    Built the argument that moved the CFO to fund two more analysts
    Drove adoption of a shared logging standard across 11 teams that I did not manage
    Talked the founders out of a rebrand, saving $300k
    Rallied 40 engineers behind a move to one repository`,
  presenting: `Delivered the quarterly results to a room of 200 investors
    Hosted 18 customer webinars averaging 400 viewers
    Defended our forecast before the audit committee every quarter
    Spoke on payments at three industry conferences
    Ran product demos for 50+ enterprise prospects
    Represented the firm on national radio and at 6 public hearings`,
  'written-communication': `Boiled a 90-page regulation down to two pages that branch staff could follow
    Authored 14 design documents and the team's API guide
    Produced the weekly investor update, read by 300 people
    Rewrote 120 help-centre articles, cutting tickets by 18%
    Documented the billing system in a 40-page reference used by every new engineer
    Drafted ministerial replies and 25 briefing notes`,
  feedback: `Held monthly one-to-ones with six reports, telling each where they stood
    Wrote twice-yearly evaluations for nine engineers
    Told a senior colleague that his reviews were driving people away, and agreed three changes with him
    Listened to 20 calls a week and sent each agent two things to try
    Addressed poor performance with two analysts through clear 60-day plans; both recovered
    Reviewed every junior's drafts with line-by-line comments, halving their revision rounds`,
  mentoring: `Paired weekly with two apprentices until both shipped on their own
    Helped three analysts reach senior level within two years
    Onboarded and trained 12 new hires
    Guided an intern through her first project, which led to a full-time offer
    Grew two support agents into team leads
    Ran a weekly study group that got 9 colleagues through their cloud exams`,
  'team-leadership': `Managed a cross-functional team of 12 across three time zones
    Led 8 engineers and 2 designers
    Took over a demoralised group of nine and cut attrition to zero
    Oversaw the daily work of 25 call-centre agents
    Built and ran the 15-person data organisation
    Set goals, pay and workload for a staff of seven`,
  'conflict-resolution': `Ended a six-month turf war between sales and support over account ownership
    Sat two feuding leads down and got them to a split of duties that both accepted
    Smoothed over tensions between design and engineering after 2 failed releases
    Stepped in when two senior engineers stopped talking, and had them shipping together in a month
    Handled 30 workplace grievances, none of which reached a tribunal
    Helped QA and development work through a long disagreement on release criteria, cutting escalations by 60%`,
  negotiation: `Got our cloud provider to take 23% off in return for a three-year commitment
    Renewed the office lease at 15% below the asking rent
    Closed 14 enterprise deals worth $4M
    Reached a two-year pay agreement with the union without a strike
    Pushed back on a 12% price rise from our main supplier and settled at 3%
    Cut licence costs by $200k by reworking contracts with 5 vendors`,
  hiring: `Grew the team from 4 to 19 in a year
    Conducted 120+ interviews for backend roles
    Filled 11 open positions in one quarter
    Designed the take-home and scoring guide used for all 30 analyst openings
    Picked and brought in the company's first five salespeople
    Screened 400 applications for the graduate scheme and chose eight`,
  prioritization: `Cut the roadmap from 30 themes to 4
    Triaged 200 inbound requests a month by customer impact
    Chose to ship search before reporting after sizing both, which lifted retention 6%
    Killed two features with low usage to free a squad for checkout
    Decided which 10 of 80 repairs could not wait
    Made scope trade-offs that kept the release to 8 essential features`,
  strategy: `Set the 3-year product vision for a $50M business line
    Recommended leaving consumer and going all in on hospitals, now 80% of revenue
    Defined the company's approach to entering Asia over the next five years
    Sized six adjacent markets and chose the two that the company would enter
    Wrote the annual plan and long-range goals for a division of 400
    Moved the business from licences to subscriptions, a shift that doubled its value`,
  'project-delivery': `Delivered a 9-month ERP migration two weeks early
    Coordinated 6 teams to move 300 staff to a new office over one weekend
    Rescued a project that was four months late and shipped it by the revised date
    Managed scope, schedule and resources for 12 concurrent client projects
    Ran the plan for a warehouse opening, tracking 150 tasks to go-live
    Drove the end-to-end delivery of a mobile app in 5 months`,
  'risk-management': `Flagged our reliance on one courier and signed a second before the 2025 strike hit 3 depots
    Kept a register of 40 risks with owners and reviewed it monthly
    Ran a session imagining how the launch could fail, and fixed the top 5 causes in advance
    Prepared a way back for each of 12 migration steps in case any failed
    Assessed 60 vendors for financial and operational risk
    Designed controls that cut exposure to payment fraud by 70%`,
  'process-improvement': `Cut invoice approval from 12 days to 3 by removing two sign-offs
    Automated weekly reporting, saving 10 hours a week
    Replaced email requests with one form and a shared queue, halving response time
    Reduced onboarding time by 40% with a standard checklist
    Introduced a kanban board that raised throughput 25%
    Found that orders waited two days for a stamp and got rid of it, speeding dispatch by 30%`,
  'business-acumen': `Owned a $12M annual budget
    Showed that our smallest plan lost money on every customer, and repriced it for 8 points of margin
    Built the model behind a $5M investment decision, including costs and five years of revenue
    Forecast revenue for 3 product lines within 2%
    Worked out that each new depot paid for itself in 14 months
    Reduced operating costs by $1.2M through zero-based budgeting`,
  'data-analysis': `Analysed 2M support tickets to find the top drivers of churn
    Built Tableau dashboards used by 80 managers
    Traced a 15% fall in sign-ups to one browser version by splitting the logs
    Wrote SQL to track activation for 4 products
    Went through three years of sales figures and found that 20 items made 70% of returns
    Defined and tracked the KPIs for a marketplace of 1M users`,
  experimentation: `Ran 40+ experiments on onboarding
    Tried two prices on separate groups of 5,000 visitors and kept the better one
    Piloted the new rota in 6 stores and compared them with 6 that kept the old one
    Tested three subject lines per send, lifting opens 11%
    Held back 10% of users from the campaign to measure its true effect
    Rolled out the change to a random tenth of accounts and measured the difference`,
  'user-research': `Interviewed 25 small-business owners about invoicing
    Spent two weeks in warehouses watching pickers use the scanner, which changed the design
    Put paper prototypes in front of 12 nurses
    Conducted 30 interviews with churned customers
    Rang 40 people who had cancelled to ask why
    Synthesised feedback from 200 customers into five unmet needs`,
  'go-to-market': `Launched a premium tier to 2M users with new pricing and messaging
    Took the product into Germany and France, signing 9 resellers
    Trained 60 sales reps on the pitch for the new product
    Planned the release campaign across email, press and partners, bringing 12,000 trials
    Defined the target customer and channels for a new service that made $1M in year one
    Led the launch of 3 new products`,
  'system-design': `Broke the monolith into 12 services with clear ownership of data
    Designed a payments ledger handling 5M transactions a day
    Chose Postgres and a job queue over Kafka for a system serving 200k users
    Led the migration to microservices on Kubernetes, cutting latency 40%
    Scaled the chat backend from 10k to 2M connections by partitioning rooms across nodes
    Defined the API contracts and data model for 6 services`,
  'engineering-quality': `Took test coverage from 20% to 80%
    Reviewed 500 pull requests last year
    Set up checks that stop a merge when tests fail, cutting rollbacks by half
    Wrote 300 Cypress tests for checkout
    Deleted 40,000 lines of unused code
    Reduced production defects by 45% with a staged release pipeline`,
  'incident-response': `Led the response to a 6-hour payments outage
    Carried the pager for 20 services
    Got the site back within 25 minutes after a failed database upgrade
    Diagnosed and fixed 40 production issues under SLA
    Ran the call when the warehouse system died on Black Friday, and had orders moving in 2 hours
    Wrote up the causes of 12 outages and tracked the fixes`,
  security: `Closed 45 findings from an external pen test
    Moved 200 hard-coded secrets into a vault
    Led the company through its first SOC 2 audit with 0 exceptions
    Found and fixed a bug that let any of 50,000 users read another's invoices
    Enforced hardware keys for 600 staff
    Locked down 80 public storage buckets`,
  'machine-learning': `Trained a model that flags 92% of fraudulent orders
    Fine-tuned a language model on 50k support replies
    Built a system that learns from 2M past deliveries to predict arrival times
    Improved recommendation click-through by 14% with a two-tower network
    Deployed a churn prediction model to production, saving $1M
    Built an LLM assistant with retrieval and an evaluation set of 800 questions`,
  'design-craft': `Redesigned the checkout flow, raising completion 18%
    Created wireframes and prototypes for 5 products
    Built a library of 80 components with shared colour and spacing rules
    Drew 200 icons for the app
    Reworked the dashboard's layout and type so that 9 in 10 found the key figure
    Designed end-to-end experiences for iOS and Android used by 3M people`,
};

/** Bullets that show none of the skills, though many use their words. */
export const NOTHING = `Fixed merge conflicts in 30 long-lived branches
  Added a feedback button to 12 pages
  Picked a retry strategy for 3 cron jobs
  Answered 60 customer calls a day
  Processed 200 invoices a month
  Was hired as the third employee
  Was mentored by a staff engineer for 2 years
  Reported to the Head of Security
  Sat next to the team that ran 50 A/B tests
  My manager negotiated the 3 vendor contracts
  Used a churn model built by the data science team
  Eager to learn about hiring, budgets and machine learning
  Have not yet led a team or run an incident review
  Hiring was handled by my director
  Never responsible for a budget
  Kept page weight within a 200 kB budget
  Booked travel and meeting rooms for 4 directors
  Stocked shelves and served 100 customers a shift
  Implemented 14 React components from the designer's mockups
  Maintained the mailing list of 8,000 subscribers
  Generated 300 sales leads a quarter
  Issued security badges to 500 visitors
  Paid 40 influencers for product photos
  Updated the launch screen of 2 apps
  Entered survey results into 3 spreadsheets for the research team
  Installed 90 laptops and printers
  Worked at Strategy Partners Ltd for 3 years
  Translated 50 menus from Italian
  Took the train to 14 client sites
  Wrote 20 Python scripts to rename files
  Built the interview scheduling page for a recruiting startup
  Calculated social security payments for 900 staff`;

export const lines = (text: string) => text.split('\n').map((line) => line.trim());
