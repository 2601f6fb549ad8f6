<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Tapedrop dev console</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      max-width: 46rem;
      margin: 2rem auto;
      padding: 0 1rem;
      background: #17171c;
      color: #f4ecd8;
      font:
        15px/1.5 system-ui,
        sans-serif;
      accent-color: #ffd02e;
      color-scheme: dark;
    }
    section {
      margin-block: 1rem;
      padding: 1rem 1.25rem;
      border-radius: 10px;
      background: #26262d;
    }
    h2 {
      margin: 0 0 0.5rem;
      font-size: 1.05rem;
    }
    label {
      display: flex;
      gap: 0.6rem;
      padding-block: 0.2rem;
    }
    code {
      margin-left: auto;
      color: #a6a6b3;
    }
    pre {
      margin: 0;
      color: #5cf2d6;
      font-size: 1rem;
      white-space: pre-wrap;
    }
    button {
      margin-right: 0.75rem;
      padding: 0.6rem 1.1rem;
      border: 0;
      border-radius: 8px;
      background: #ffd02e;
      color: #1b1b22;
      font: inherit;
      font-weight: 600;
    }
    button:disabled {
      opacity: 0.5;
    }
  </style>

  <h1>Tapedrop dev console</h1>
  <section>
    <h2>Inbox</h2>
    <pre id="mails" aria-live="polite"></pre>
  </section>
  <section>
    <h2>Friday</h2>
    <p id="clock"></p>
    <button id="friday">Run Friday now</button>
    <output id="outcome"></output>
  </section>
  <div id="faults"></div>
  <p id="counts"></p>

  <script type="module">
    const byId = id => document.getElementById(id);

    function make(tag, properties, ...children) {
      const element = Object.assign(document.createElement(tag), properties);
      element.append(...children);
      return element;
    }

    // Writing the same text again would clear a code that is being selected.
    function show(id, text) {
      if (byId(id).textContent !== text) {
        byId(id).textContent = text;
      }
    }

    function faultRow({name, effect}) {
      const onchange = ({target}) =>
        fetch(`/faults/${name}`, {method: target.checked ? 'PUT' : 'DELETE'});
      const box = make('input', {type: 'checkbox', id: name, onchange});
      return make('label', {}, box, effect, make('code', {}, name));
    }

    const faultSection = ({title, faults}) =>
      make(
        'section',
        {},
        make('h2', {}, `${title} faults`),
        ...faults.map(faultRow),
      );

    async function refresh() {
      const reply = await fetch('/state');
      const {now, mails, counts, faultGroups} = await reply.json();
      const lines = mails.map(({to, subject}) => `${to}: ${subject}`);
      show(
        'mails',
        lines.join('\n') || 'No mail yet. Ask for a code in the app.',
      );
      const time = new Date(now).toLocaleString('en-GB', {
        dateStyle: 'full',
        timeStyle: 'short',
      });
      show('clock', `On the server it is ${time}.`);
      show(
        'counts',
        `Requests so far: Deezer ${counts.deezer.requests}, MusicBrainz ${counts.musicBrainz.requests}.`,
      );
      if (!byId('faults').hasChildNodes()) {
        byId('faults').append(...faultGroups.map(faultSection));
      }
      for (const {name, on} of faultGroups.flatMap(group => group.faults)) {
        byId(name).checked = on;
      }
    }

    byId('friday').onclick = async ({target}) => {
      target.disabled = true;
      show('outcome', 'Importing the week’s albums…');
      const problem = await fetch('/friday', {method: 'POST'}).then(
        reply => reply.text(),
        String,
      );
      show('outcome', problem || 'The drops are built. Go back to the app.');
      target.disabled = false;
    };

    setInterval(refresh, 1000);
    await refresh();
  </script>
</html>
