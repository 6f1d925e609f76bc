it('does not evaluate the PDF library when the app starts', () => {
  const evaluatePdfLibrary = jest.fn(() => ({}));
  jest.doMock('@cantoo/pdf-lib', evaluatePdfLibrary);

  require('../../App');
  expect(evaluatePdfLibrary).not.toHaveBeenCalled();

  require('../../src/template/createTemplatePdf');
  expect(evaluatePdfLibrary).toHaveBeenCalledTimes(1);
});
